import { refetchAllQueries } from '@/services/query-cache.service';
import { useServices } from '@/services/services-context';
import { useIsOffline } from '@/stores/connection.store';

/** The handler for pull to refresh. Offline it reconnects, which refetches in turn. */
export const useRefresh = () => {
  const { queryClient, eventStream } = useServices();
  const isOffline = useIsOffline();

  return async () =>
    isOffline ? eventStream.openConnection() : refetchAllQueries(queryClient);
};
