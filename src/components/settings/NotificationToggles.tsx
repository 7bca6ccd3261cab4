import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '@/actions/notifications';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { NoticeCard } from '@/components/NoticeCard';
import { PermissionNotice } from '@/components/PermissionNotice';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import {
  type NotificationCause,
  updatePreferences,
  usePreferencesStore,
} from '@/stores/preferences.store';

const TOGGLES: {
  cause: NotificationCause;
  icon: IconName;
  title: string;
  description: string;
}[] = [
  {
    cause: 'approval',
    icon: 'help-circle-outline',
    title: 'Waiting approval',
    description: 'A question needs your answer',
  },
  {
    cause: 'imageDone',
    icon: 'image-check-outline',
    title: 'Finished image',
    description: 'A new picture is in the Gallery',
  },
  {
    cause: 'runFailed',
    icon: 'alert-circle-outline',
    title: 'Failed run',
    description: 'A step could not be completed',
  },
  {
    cause: 'nightOver',
    icon: 'weather-sunset-up',
    title: 'End of the night',
    description: 'The rig has finished and parked',
  },
  {
    cause: 'rigProblem',
    icon: 'lan-disconnect',
    title: 'Silent or stalled rig',
    description: 'No contact, or no new frames',
  },
];

export const NotificationToggles = () => {
  const notify = usePreferencesStore((preferences) => preferences.notify);
  const { data: permission } = useNotificationPermission();
  const permissionRequest = useRequestNotificationPermission();
  const isDenied = permission === 'denied';

  return (
    <>
      {isDenied && (
        <PermissionNotice
          icon="bell-off-outline"
          title="Notifications are blocked"
          message="Allow them to hear about your night. Without them, questions and results still appear on Tonight."
        />
      )}
      {permission === 'undetermined' && (
        <NoticeCard
          tone="warning"
          icon="bell-outline"
          title="Not allowed yet"
          message="Your phone needs your permission."
          action={
            <Button
              label="Allow"
              isCompact
              isBusy={permissionRequest.isPending}
              onPress={permissionRequest.mutate}
            />
          }
        />
      )}
      <RowGroup>
        {TOGGLES.map(({ cause, icon, title, description }) => (
          <SwitchRow
            key={cause}
            icon={icon}
            title={title}
            subtitle={isDenied ? 'Disabled in system settings' : description}
            value={notify[cause] && !isDenied}
            isDisabled={isDenied}
            onChange={(isOn) =>
              updatePreferences({ notify: { ...notify, [cause]: isOn } })
            }
          />
        ))}
      </RowGroup>
      <NoticeCard
        icon="shield-alert-outline"
        title="Not a safety alarm"
        message="While Culmina is closed, your phone decides when it may check, so a notification can be hours late. Let N.I.N.A.’s safety monitor protect your rig."
      />
    </>
  );
};
