import { Tabs } from 'expo-router/js-tabs';

import { usePendingApprovals } from '@/actions/approvals';
import { useIsLandscape } from '@/hooks/use-is-landscape';

import { TabBar } from './TabBar';
import { TABS } from './tabs';

export const TabNavigator = () => {
  const isLandscape = useIsLandscape();
  const pendingApprovalCount = usePendingApprovals().data?.length ?? 0;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: isLandscape ? 'left' : 'bottom',
      }}
      tabBar={({ state, navigation }) => (
        <TabBar
          state={state}
          navigation={navigation}
          pendingApprovalCount={pendingApprovalCount}
        />
      )}
    >
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{ title: label }}
        />
      ))}
    </Tabs>
  );
};
