import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { SafeArea } from '@/components/SafeArea';
import { ScreenScrollView } from '@/components/ScreenScrollView';

/** Replaces the app after a render error, in the active palette. */
export const CrashScreen = ({ retry }: ErrorBoundaryProps) => (
  <SafeArea className="flex-1 bg-background">
    <ScreenScrollView contentContainerClassName="grow justify-center">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="The app could not draw this screen. Your rig and your server are not affected."
        action={{ label: 'Reload', icon: 'refresh', onPress: retry }}
      />
    </ScreenScrollView>
  </SafeArea>
);
