import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface Props {
  number: number;
  title: string;
  description: string;
  children?: ReactNode;
}

export const PairingStep = ({
  number,
  title,
  description,
  children,
}: Props) => (
  <Card className="gap-3 p-3.5">
    <View className="flex-row gap-3">
      <View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
        <Text variant="captionStrong" allowFontScaling={false}>
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-0.5 pt-0.5">
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
    {children}
  </Card>
);
