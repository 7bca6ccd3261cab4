import { slewAndCenter } from '@/api/sdk.gen';
import type { FramingPlan } from '@/api/types.gen';

import { useCommand } from './commands';

export const useSlewAndCenter = (onSuccess: () => void) =>
  useCommand({
    type: 'slewAndCenter',
    request: (options, body: FramingPlan) =>
      slewAndCenter({ ...options, body }),
    onSuccess,
  });
