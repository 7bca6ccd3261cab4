import type { QueryClient } from '@tanstack/react-query';

import type { StreamEvent } from '@/api/types.gen';

export type RecordByType = {
  [
    Event in Extract<StreamEvent, { record: unknown }> as Event['type']
  ]: Event['record'];
};

/** How one domain writes stream events into the query cache, by record type. */
export interface CacheUpdates {
  changed?: {
    [Type in keyof RecordByType]?: (
      queryClient: QueryClient,
      record: RecordByType[Type],
    ) => void;
  };
  deleted?: {
    [Type in keyof RecordByType]?: (
      queryClient: QueryClient,
      id: string,
    ) => void;
  };
}
