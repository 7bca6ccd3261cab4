import { useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useIsOffline } from '@/stores/connection.store';
import { useColors } from '@/theme/use-colors';

// On Android, ScrollView passes itself and its style to the refresh control as view props.
interface Props extends ViewProps {
  onRefresh: () => Promise<unknown>;
}

export const PullToRefresh = ({ onRefresh, ...viewProps }: Props) => {
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...viewProps}
    />
  );
};
