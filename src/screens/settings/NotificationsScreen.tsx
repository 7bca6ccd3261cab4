import { useHealth } from '@/actions/health';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { NotificationToggles } from '@/components/settings/NotificationToggles';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';

export const NotificationsScreen = () => {
  const healthQuery = useHealth();

  return (
    <StackScreen title="Notifications">
      <QueryState
        query={healthQuery}
        subject="these settings"
        skeleton={<SkeletonRows rowCount={5} />}
      >
        {({ notificationsEnabled }) =>
          notificationsEnabled ? (
            <NotificationToggles />
          ) : (
            <EmptyState
              icon="bell-off-outline"
              title="This server sends no notifications"
              message="Whoever runs it can switch them on in its settings. Until then, questions and results appear on Tonight."
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
};
