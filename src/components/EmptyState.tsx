import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Mark } from './Mark';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** Replaces the mark. */
  icon?: IconName;
  /** The button that fills the empty space. */
  action?: ComponentProps<typeof Button>;
  children?: ReactNode;
}

export const EmptyState = ({
  title,
  message,
  icon,
  action,
  children,
}: Props) => (
  <Card className="gap-3 pt-8">
    <View className="items-center gap-1.5 pb-1">
      <View className="mb-1.5">
        {icon ? <Icon name={icon} size={44} /> : <Mark />}
      </View>
      <Text variant="metric" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
    </View>
    {action && <Button {...action} />}
    {children}
  </Card>
);
