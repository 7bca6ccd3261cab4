import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { waitForMotion } from '../time/simulated-time.ts';
import { isConnected } from './connection.ts';

const FILTER_CHANGE_DURATION_SEC = 3;

/** The event history loses the values of nested objects. */
const HISTORY_FILTER = { Name: [], Id: [] };

export interface FilterWheelState {
  position: number;
  isMoving: boolean;
}

export function listFilters(rig: Rig) {
  return rig.settings.equipment.filters.map((name, index) => ({
    Name: name,
    Id: index,
  }));
}

/** Null without a connected filter wheel. */
export function getFilterName(rig: Rig): string | null {
  if (!isConnected(rig, 'filterwheel')) return null;
  return rig.settings.equipment.filters[rig.filterWheel.position] ?? null;
}

export async function moveFilterWheel(
  rig: Rig,
  position: number,
  signal: AbortSignal,
): Promise<void> {
  const { filterWheel } = rig;
  if (filterWheel.position === position) return;

  filterWheel.isMoving = true;
  try {
    await waitForMotion(rig, FILTER_CHANGE_DURATION_SEC, signal);
  } finally {
    filterWheel.isMoving = false;
  }
  const filters = listFilters(rig);
  const change = {
    Previous: filters[filterWheel.position],
    New: filters[position],
  };
  filterWheel.position = position;
  emitEvent(rig, 'FILTERWHEEL-CHANGED', change, {
    Previous: HISTORY_FILTER,
    New: HISTORY_FILTER,
  });
}

export function buildFilterWheelInfo(rig: Rig) {
  const filters = listFilters(rig);
  return {
    Name: 'Simulated filter wheel',
    IsMoving: rig.filterWheel.isMoving,
    SelectedFilter: filters[rig.filterWheel.position],
    AvailableFilters: filters,
  };
}
