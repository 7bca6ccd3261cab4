import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { waitForMotion } from '../time/simulated-time.ts';

const COVER_MOTION_DURATION_SEC = 8;
const MAX_BRIGHTNESS = 4096;

export interface FlatPanelState {
  coverState: 'Open' | 'Closed' | 'NeitherOpenNorClosed' | 'NotPresent';
  isLightOn: boolean;
  brightness: number;
}

export async function moveCover(
  rig: Rig,
  coverState: 'Open' | 'Closed',
  signal: AbortSignal,
): Promise<void> {
  if (
    !rig.settings.equipment.hasFlatCover ||
    rig.flatPanel.coverState === coverState
  )
    return;

  rig.flatPanel.coverState = 'NeitherOpenNorClosed';
  await waitForMotion(rig, COVER_MOTION_DURATION_SEC, signal);
  rig.flatPanel.coverState = coverState;
  emitEvent(
    rig,
    coverState === 'Open' ? 'FLAT-COVER-OPENED' : 'FLAT-COVER-CLOSED',
  );
}

export function setPanelLight(rig: Rig, isOn: boolean): void {
  rig.flatPanel.isLightOn = isOn;
  emitEvent(rig, 'FLAT-LIGHT-TOGGLED');
}

/** The driver clamps `brightness` to its range. */
export function setPanelBrightness(rig: Rig, brightness: number): void {
  const previousBrightness = rig.flatPanel.brightness;
  rig.flatPanel.brightness = Math.min(Math.max(brightness, 0), MAX_BRIGHTNESS);
  emitEvent(rig, 'FLAT-BRIGHTNESS-CHANGED', {
    Previous: previousBrightness,
    New: rig.flatPanel.brightness,
  });
}

export function buildFlatPanelInfo({ flatPanel, settings }: Rig) {
  return {
    Name: 'Simulated flat panel',
    CoverState: flatPanel.coverState,
    LightOn: flatPanel.isLightOn,
    Brightness: flatPanel.brightness,
    MinBrightness: 0,
    MaxBrightness: MAX_BRIGHTNESS,
    SupportsOpenClose: settings.equipment.hasFlatCover,
    SupportsOnOff: true,
  };
}
