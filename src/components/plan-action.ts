import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import type { Button } from './Button';

/** The action of every empty state that a night of imaging fills. */
export const PLAN_ACTION: ComponentProps<typeof Button> = {
  label: 'Plan a target',
  icon: 'chart-bell-curve',
  onPress: () => router.navigate('/plan'),
};
