import {
  abortSlew,
  requestFlip,
  requestPark,
  requestSlew,
  requestUnpark,
  setTracking,
} from '@/api/sdk.gen';
import type { CatalogObject } from '@/api/types.gen';

import { useCommand } from './commands';

export const useSlew = (onSuccess?: () => void) =>
  useCommand({
    type: 'slew',
    request: (options, { name, raHours, decDeg }: CatalogObject) =>
      requestSlew({ ...options, body: { targetName: name, raHours, decDeg } }),
    onSuccess,
  });

export const useAbortSlew = () =>
  useCommand({ type: 'abortSlew', request: (options) => abortSlew(options) });

export const useSetTracking = () =>
  useCommand({
    type: 'setTracking',
    request: (options, tracking: boolean) =>
      setTracking({ ...options, body: { tracking } }),
  });

export const usePark = () =>
  useCommand({ type: 'park', request: (options) => requestPark(options) });

export const useUnpark = () =>
  useCommand({ type: 'unpark', request: (options) => requestUnpark(options) });

export const useFlip = () =>
  useCommand({ type: 'flip', request: (options) => requestFlip(options) });
