import type { CatalogObject, MountStatus } from '@/api/types.gen';
import type { Confirmation } from '@/components/confirmation.types';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';

const OPPOSITE_PIER_SIDES = { east: 'west', west: 'east', unknown: 'other' };

export const describeSlew = ({
  name,
  raHours,
  decDeg,
}: CatalogObject): Confirmation => ({
  title: `Slew to ${name}?`,
  message: `The mount moves to RA ${formatRightAscension(raHours)}, Dec ${formatDeclination(decDeg)}. Make sure nothing is in its way.`,
  confirmLabel: 'Slew',
});

export const describeTrackingChange = ({
  tracking,
}: MountStatus): Confirmation =>
  tracking
    ? {
        title: 'Stop the mount’s tracking?',
        message:
          'The mount stands still, and the stars drift through the frame.',
        confirmLabel: 'Stop',
        isDestructive: true,
      }
    : {
        title: 'Start the mount’s tracking?',
        message: 'The mount follows the stars at the sidereal rate.',
        confirmLabel: 'Start',
      };

export const describeFlip = ({ pierSide }: MountStatus): Confirmation => ({
  title: 'Flip the mount now?',
  message: `The telescope swings to the ${OPPOSITE_PIER_SIDES[pierSide]} side of the pier. Guiding is not paused, and the target is not centred again.`,
  confirmLabel: 'Flip',
});

export const describePark = (isSequenceRunning: boolean): Confirmation => ({
  title: 'Park the mount?',
  message: `${isSequenceRunning ? 'The running sequence is stopped first. ' : ''}The mount moves to its park position and stops tracking.`,
  confirmLabel: 'Park',
  isDestructive: isSequenceRunning,
});

export const UNPARK_CONFIRMATION: Confirmation = {
  title: 'Unpark the mount?',
  message: 'The mount is free to move again, and may start tracking.',
  confirmLabel: 'Unpark',
};
