import type { QueryClient } from '@tanstack/react-query';

import type { StreamEvent } from '@/api/types.gen';

import { approvalCacheUpdates } from './approvals';
import type { CacheUpdates, RecordByType } from './cache-updates.types';
import { calibrationCacheUpdates } from './calibration';
import { commandCacheUpdates } from './commands';
import { developmentCacheUpdates } from './developments';
import { deviceCacheUpdates } from './devices';
import { eventCacheUpdates } from './events';
import { frameCacheUpdates } from './frames';
import { imageCacheUpdates } from './images';
import { nightCacheUpdates } from './nights';
import { polarAlignmentCacheUpdates } from './polar-alignment';
import { rigCacheUpdates } from './rig';
import { runCacheUpdates } from './runs';
import { sequenceCacheUpdates } from './sequences';
import { siteCacheUpdates } from './site';
import { storageCacheUpdates } from './storage';
import { weatherCacheUpdates } from './weather';

const DOMAIN_CACHE_UPDATES: CacheUpdates[] = [
  approvalCacheUpdates,
  calibrationCacheUpdates,
  commandCacheUpdates,
  developmentCacheUpdates,
  deviceCacheUpdates,
  eventCacheUpdates,
  frameCacheUpdates,
  imageCacheUpdates,
  nightCacheUpdates,
  polarAlignmentCacheUpdates,
  rigCacheUpdates,
  runCacheUpdates,
  sequenceCacheUpdates,
  siteCacheUpdates,
  storageCacheUpdates,
  weatherCacheUpdates,
];

const applyChange = <Type extends keyof RecordByType>(
  queryClient: QueryClient,
  type: Type,
  record: RecordByType[Type],
) =>
  DOMAIN_CACHE_UPDATES.forEach(({ changed }) =>
    changed?.[type]?.(queryClient, record),
  );

export const applyStreamEvent = (
  queryClient: QueryClient,
  event: StreamEvent,
) => {
  if (event.type === 'deleted') {
    DOMAIN_CACHE_UPDATES.forEach(({ deleted }) =>
      deleted?.[event.recordType]?.(queryClient, event.id),
    );
  } else if (event.type !== 'heartbeat') {
    applyChange(queryClient, event.type, event.record);
  }
};
