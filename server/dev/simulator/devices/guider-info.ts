import { localizeNumber, localizeText } from '../localization.ts';
import type { Rig } from '../rig.ts';
import {
  collectGuideSteps,
  GUIDE_HISTORY_SIZE,
  type GuideStep,
  hasGuideStar,
  isGuiding,
} from './guider.ts';

const ARCSEC_PER_GUIDE_PX = 2.1;
const PULSE_MS_PER_PX = -90;
const DITHER_MARK = 0.01;

/** Formats as `Tot: 0.33 (0.77")`: guide pixels, then arcseconds. */
export function formatRmsText(rig: Rig, rmsPx: number, label = 'Tot'): string {
  return `${localizeText(rig, label)}: ${localizeNumber(rig, rmsPx)} (${localizeNumber(rig, rmsPx * ARCSEC_PER_GUIDE_PX)}")`;
}

function measureErrorsPx(steps: GuideStep[]) {
  const raErrors = steps.map((step) => Math.abs(step.raPx));
  const decErrors = steps.map((step) => Math.abs(step.decPx));
  const getRms = (errors: number[]) =>
    Math.hypot(...errors) / Math.sqrt(Math.max(steps.length, 1));
  return {
    RA: getRms(raErrors),
    Dec: getRms(decErrors),
    Total: getRms([...raErrors, ...decErrors]),
    PeakRA: Math.max(0, ...raErrors),
    PeakDec: Math.max(0, ...decErrors),
  };
}

function serializeGuideStep({ raPx, decPx }: GuideStep) {
  return {
    RADistanceRaw: raPx,
    DECDistanceRaw: decPx,
    RADuration: Math.round(raPx * PULSE_MS_PER_PX),
    DECDuration: Math.round(decPx * PULSE_MS_PER_PX),
  };
}

export function buildGuiderInfo(rig: Rig) {
  const steps = collectGuideSteps(rig);
  const lastStep = steps.at(-1);
  const errors = Object.entries(measureErrorsPx(steps)).map(
    ([name, errorPx]) =>
      [
        name,
        { Pixel: errorPx, Arcseconds: errorPx * ARCSEC_PER_GUIDE_PX },
      ] as const,
  );
  return {
    Name: 'PHD2',
    CanClearCalibration: true,
    State: isGuiding(rig) && !hasGuideStar(rig) ? 'LostLock' : rig.guider.phase,
    PixelScale: ARCSEC_PER_GUIDE_PX,
    RMSError: Object.fromEntries(errors),
    LastGuideStep: lastStep && serializeGuideStep(lastStep),
  };
}

export function buildGuideGraph(rig: Rig) {
  const steps = collectGuideSteps(rig);
  const errorsPx = measureErrorsPx(steps);
  return {
    RMS: {
      ...errorsPx,
      RAText: formatRmsText(rig, errorsPx.RA, 'RA'),
      DecText: formatRmsText(rig, errorsPx.Dec, 'Dec'),
      TotalText: formatRmsText(rig, errorsPx.Total),
      Scale: ARCSEC_PER_GUIDE_PX,
      DataPoints: steps.length,
    },
    GuideSteps: steps.map((step) => ({
      Id: step.id,
      ...serializeGuideStep(step),
      Dither: step.isDither ? DITHER_MARK : NaN,
    })),
    HistorySize: GUIDE_HISTORY_SIZE,
    PixelScale: ARCSEC_PER_GUIDE_PX,
    Scale: 'PIXELS',
  };
}
