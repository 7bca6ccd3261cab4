import type { CommandType } from '../../rig-protocol/commands.schemas.ts';

/** The commands that point the mount; only one of them runs at a time. */
export const MOUNT_MOTION_TYPES: CommandType[] = [
  'slew',
  'slewAndCenter',
  'flip',
  'park',
  'startPolarAlignment',
];

/** The commands that move or disconnect a device. Park stops the sequence instead. */
export const TYPES_REFUSED_DURING_SEQUENCE: CommandType[] = [
  'disconnectDevice',
  'moveFocuser',
  'runAutofocus',
  'changeFilter',
  'startGuiding',
  'stopGuiding',
  'moveRotator',
  'setFlatCover',
  'slew',
  'slewAndCenter',
  'setTracking',
  'unpark',
  'flip',
  'startPolarAlignment',
  'startSequence',
];

interface Interruption {
  types: CommandType[];
  reason: string;
}

/** The running commands that each command ends once its guards have passed. */
export const INTERRUPTIONS: Partial<Record<CommandType, Interruption>> = {
  abortSlew: { types: MOUNT_MOTION_TYPES, reason: 'Stopped by Abort slew.' },
  stopCapture: {
    types: ['startSequence', 'endNight'],
    reason: 'Cancelled by Stop sequence.',
  },
  endNight: {
    types: [
      ...MOUNT_MOTION_TYPES,
      'unpark',
      'runAutofocus',
      'startGuiding',
      'validateSequence',
      'startSequence',
    ],
    reason: 'Cancelled by End night.',
  },
  park: {
    types: [
      'slew',
      'slewAndCenter',
      'startPolarAlignment',
      'unpark',
      'startSequence',
      'endNight',
    ],
    reason: 'Cancelled by Park.',
  },
  startSequence: {
    types: ['validateSequence'],
    reason: 'A sequence is being sent.',
  },
  validateSequence: {
    types: ['validateSequence'],
    reason: 'Replaced by a newer check.',
  },
  stopPolarAlignment: {
    types: ['startPolarAlignment'],
    reason: 'Polar alignment was stopped.',
  },
  stopGuiding: { types: ['startGuiding'], reason: 'Guiding was stopped.' },
  coolCamera: {
    types: ['coolCamera', 'warmCamera'],
    reason: 'Replaced by a new set point.',
  },
  warmCamera: {
    types: ['coolCamera'],
    reason: 'The camera is warming instead.',
  },
  moveFocuser: {
    types: ['moveFocuser'],
    reason: 'Replaced by a new position.',
  },
  moveRotator: { types: ['moveRotator'], reason: 'Replaced by a new angle.' },
  changeFilter: {
    types: ['changeFilter'],
    reason: 'Replaced by another filter.',
  },
  setFlatBrightness: {
    types: ['setFlatBrightness'],
    reason: 'Replaced by a new brightness.',
  },
};
