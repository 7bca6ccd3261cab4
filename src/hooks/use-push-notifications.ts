import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useHealth } from '@/actions/health';
import { useRequestNotificationPermission } from '@/actions/notifications';
import { useIsRigReachable } from '@/actions/rig';
import type { AccountNotification } from '@/api/types.gen';
import { useServices } from '@/services/services-context';
import { usePreferencesStore } from '@/stores/preferences.store';

const openTonight = (href: Href) => {
  // Pushing would stack a second set of tabs on the first.
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
};

const openSubject = ({ cause, subjectId }: AccountNotification) => {
  switch (cause) {
    case 'approval':
      return openTonight(`/?approvalId=${subjectId}`);
    case 'nightOver':
      return openTonight('/');
    case 'imageDone':
      return router.navigate(`/images/${subjectId}`);
    case 'runFailed':
      return router.navigate(`/runs/${subjectId}`);
    case 'rigProblem':
      return router.navigate('/rig');
  }
};

/** Asks once, when a rig first gives notifications a purpose. The bright prompt waits until red light is off. */
const usePermissionPrompt = (isServerSending: boolean) => {
  const { mutate: requestPermission } = useRequestNotificationPermission();
  const canPrompt = usePreferencesStore(
    ({ hasRequestedNotifications, redLight }) =>
      !hasRequestedNotifications && !redLight,
  );
  const shouldPrompt = useIsRigReachable() && isServerSending && canPrompt;

  useEffect(() => {
    if (shouldPrompt) requestPermission();
  }, [shouldPrompt, requestPermission]);
};

/** Registers the gateway on a server that sends notifications, and opens the subject of a tapped one. */
export const usePushNotifications = () => {
  const { pushGateway } = useServices();
  const isServerSending = useHealth().data?.notificationsEnabled;

  // Sign-out unregisters, but unmounting must not: the background task outlives the UI.
  useEffect(() => {
    if (isServerSending === undefined) return;
    void (isServerSending ? pushGateway.register() : pushGateway.unregister());
  }, [isServerSending, pushGateway]);

  useEffect(() => pushGateway.onMessage(openSubject), [pushGateway]);

  usePermissionPrompt(isServerSending ?? false);
};
