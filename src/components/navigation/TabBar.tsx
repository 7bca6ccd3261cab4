import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { SafeArea } from '@/components/SafeArea';
import { useIsLandscape } from '@/hooks/use-is-landscape';

import { TabBarItem } from './TabBarItem';
import { TABS } from './tabs';

interface Props extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  pendingApprovalCount: number;
}

/** A bottom bar in portrait, and a left rail in landscape. */
export const TabBar = ({ state, navigation, pendingApprovalCount }: Props) => {
  const isRail = useIsLandscape();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <SafeArea
      edges={['left', 'bottom', isRail ? 'top' : 'right']}
      className={isRail ? 'bg-surface' : 'border-t border-border bg-surface'}
    >
      <View
        role="tablist"
        className={
          isRail
            ? 'max-h-[480px] w-20 flex-1 py-2'
            : 'w-full max-w-3xl flex-row self-center'
        }
      >
        {TABS.map(({ routeName, label, icon }) => (
          <TabBarItem
            key={routeName}
            label={label}
            icon={icon}
            isActive={routeName === activeRouteName}
            approvalCount={routeName === 'index' ? pendingApprovalCount : 0}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </SafeArea>
  );
};
