import type { Device } from '../devices/devices.schemas.ts';
import { matchCalibration } from '../imaging/calibration/match-calibration.ts';
import { getFilterKey } from '../imaging/filter-key.ts';
import type { FrameHeader } from '../imaging/frame.types.ts';
import type { RigProfile } from '../rig-protocol/profile.schemas.ts';
import {
  capitalizeText,
  formatBytes,
  formatList,
} from '../text/format-text.ts';
import type { SendCheck, Sequence } from './sequences.schemas.ts';

interface SendConditions {
  sequence: Pick<Sequence, 'origin' | 'targets' | 'options'>;
  connectedDevices: Device[];
  profile: RigProfile | null;
  calibrationFrames: { header: FrameHeader }[];
  availableBytes: number;
}

const REQUIRED_DEVICES = ['camera', 'mount'] as const;
const BYTES_PER_PIXEL = 2;

function isConnected(
  { connectedDevices }: SendConditions,
  kind: Device['kind'],
): boolean {
  return connectedDevices.some((device) => device.kind === kind);
}

function listExposures({ sequence }: SendConditions) {
  return sequence.targets.flatMap(({ exposures }) => exposures);
}

function formatDeviceSentence(kinds: string[], predicate: string): string {
  return `${capitalizeText(formatList(kinds))} ${kinds.length === 1 ? 'is' : 'are'} ${predicate}`;
}

function checkDevices(conditions: SendConditions): SendCheck[] {
  const missingKinds = REQUIRED_DEVICES.filter(
    (kind) => !isConnected(conditions, kind),
  );
  if (missingKinds.length > 0) {
    // A sequence saved in N.I.N.A. may connect its devices itself.
    const status = conditions.sequence.origin === 'app' ? 'blocked' : 'warning';
    return [
      {
        subject: 'devices',
        status,
        message: formatDeviceSentence(missingKinds, 'not connected'),
      },
    ];
  }
  const kinds = [
    ...REQUIRED_DEVICES,
    ...(isConnected(conditions, 'guider') ? ['guider'] : []),
  ];
  return [
    {
      subject: 'devices',
      status: 'passed',
      message: formatDeviceSentence(kinds, 'connected'),
    },
  ];
}

function checkFilters(conditions: SendConditions): SendCheck[] {
  const filters = [
    ...new Set(listExposures(conditions).flatMap(({ filter }) => filter ?? [])),
  ];
  if (filters.length === 0) return [];
  const wheel = conditions.connectedDevices.find(
    (device) => device.kind === 'filterwheel',
  )?.status;
  if (!wheel)
    return [
      {
        subject: 'filters',
        status: 'warning',
        message: 'No filter wheel is connected, so filters are not changed.',
      },
    ];

  const wheelKeys = wheel.filters.map(({ name }) => getFilterKey(name));
  const missingFilters = filters.filter(
    (filter) => !wheelKeys.includes(getFilterKey(filter)),
  );
  return missingFilters.length > 0
    ? [
        {
          subject: 'filters',
          status: 'blocked',
          message: `The filter wheel lacks ${formatList(missingFilters)}`,
        },
      ]
    : [
        {
          subject: 'filters',
          status: 'passed',
          message: `The filter wheel has ${formatList(filters)}`,
        },
      ];
}

function checkStorage(conditions: SendConditions): SendCheck[] {
  const { availableBytes, profile } = conditions;
  const frameBytes =
    (profile?.optics.sensorWidthPx ?? 0) *
    (profile?.optics.sensorHeightPx ?? 0) *
    BYTES_PER_PIXEL;
  const neededBytes = listExposures(conditions).reduce(
    (sum, { count }) => sum + count * frameBytes,
    0,
  );
  const available = `${formatBytes(availableBytes)} free`;
  if (availableBytes > neededBytes)
    return [
      {
        subject: 'storage',
        status: 'passed',
        message: `${available} on the server`,
      },
    ];

  const sizes =
    neededBytes > 0
      ? `${formatBytes(neededBytes)} needed, ${available}`
      : available;
  return [
    {
      subject: 'storage',
      status: 'warning',
      message: `The server is short of space: ${sizes}. Frames will wait on the rig.`,
    },
  ];
}

function matchExposures(conditions: SendConditions) {
  const { profile, sequence, calibrationFrames, connectedDevices } = conditions;
  const camera = connectedDevices.find(
    (device) => device.kind === 'camera',
  )?.status;
  return listExposures(conditions).map(({ filter, exposureSec, gain }) => {
    const light = {
      filter,
      exposureSec,
      gain: gain ?? camera?.gain,
      offset: camera?.offset,
      sensorTempC: camera?.canCool ? sequence.options?.coolingTempC : null,
      cameraName: profile?.optics.cameraName,
    };
    return {
      filter,
      exposureSec,
      ...matchCalibration(light, calibrationFrames),
    };
  });
}

function checkCalibration(conditions: SendConditions): SendCheck[] {
  const matches = matchExposures(conditions);
  if (matches.length === 0) return [];
  const withoutDarks = matches.find(({ dark }) => dark.frames.length === 0);
  const withoutFlats = matches.filter(({ flat }) => flat.frames.length === 0);

  const darkProblem = withoutDarks?.dark.mismatch
    ? `No matching darks (${withoutDarks.dark.mismatch})`
    : 'No darks yet';
  const filters = [
    ...new Set(withoutFlats.flatMap(({ filter }) => filter ?? [])),
  ];
  const flatScope =
    withoutFlats.length < matches.length && filters.length > 0
      ? ` for ${formatList(filters)}`
      : '';
  return [
    withoutDarks
      ? {
          subject: 'calibration',
          status: 'warning',
          message: `${darkProblem}. Hot pixels are removed instead.`,
        }
      : {
          subject: 'calibration',
          status: 'passed',
          message: 'Matching darks found',
        },
    withoutFlats.length > 0
      ? {
          subject: 'calibration',
          status: 'warning',
          message: `No flats${flatScope} yet. You can add them in the morning.`,
        }
      : {
          subject: 'calibration',
          status: 'passed',
          message: 'Matching flats found',
        },
  ];
}

function checkDome(conditions: SendConditions): SendCheck[] {
  if (conditions.sequence.origin !== 'app' || !isConnected(conditions, 'dome'))
    return [];
  return [
    {
      subject: 'dome',
      status: 'warning',
      message:
        'This sequence does not open or close your dome or roof. For that, send one saved in N.I.N.A.',
    },
  ];
}

function checkSafety({ connectedDevices }: SendConditions): SendCheck[] {
  const monitor = connectedDevices.find(
    (device) => device.kind === 'safetymonitor',
  )?.status;
  if (!monitor) return [];
  return monitor.safe
    ? [
        {
          subject: 'safety',
          status: 'passed',
          message: 'The safety monitor reports safe conditions',
        },
      ]
    : [
        {
          subject: 'safety',
          status: 'warning',
          message:
            'The safety monitor reports unsafe conditions, so the sequence may end at once.',
        },
      ];
}

/** The checks that need no request to the rig. */
export function checkSendConditions(conditions: SendConditions): SendCheck[] {
  return [
    checkDevices,
    checkFilters,
    checkSafety,
    checkDome,
    checkStorage,
    checkCalibration,
  ].flatMap((runCheck) => runCheck(conditions));
}
