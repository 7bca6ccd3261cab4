import type { StorageUsage } from '@/api/types.gen';
import { formatBytes, joinDetails } from '@/helpers/formatting/format-number';

export const getUsedBytes = (usage: StorageUsage) =>
  usage.originalBytes + usage.calibrationBytes + usage.imageBytes;

export const summarizeStorage = (usage: StorageUsage) =>
  joinDetails(
    `${formatBytes(getUsedBytes(usage))} used`,
    usage.blockedBy
      ? 'Full: uploads are waiting'
      : `${formatBytes(usage.availableBytes)} free`,
  );
