import { useMutation, useQuery } from '@tanstack/react-query';

import { useIsForeground } from '@/hooks/use-is-foreground';
import {
  setRecord,
  TRANSIENT_QUERY_OPTIONS,
} from '@/services/query-cache.service';
import { useServices } from '@/services/services-context';
import { updatePreferences } from '@/stores/preferences.store';

const PERMISSION_QUERY_KEY = ['notification-permission'];

export const useNotificationPermission = () => {
  const { pushGateway } = useServices();

  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    // Reads the permission again when the user returns from the system settings.
    enabled: useIsForeground(),
    staleTime: 0,
  });
};

export const useRequestNotificationPermission = () => {
  const { pushGateway, queryClient } = useServices();

  return useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onMutate: () => updatePreferences({ hasRequestedNotifications: true }),
    onSuccess: (permission) =>
      setRecord(queryClient, PERMISSION_QUERY_KEY, permission),
  });
};
