import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { useAdapters } from '@/services/services-context';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  /** What the permission is for, and how to do without it. */
  message: string;
  alternative?: Pick<ComponentProps<typeof Button>, 'label' | 'onPress'>;
}

export const PermissionNotice = ({
  icon,
  title,
  message,
  alternative,
}: Props) => {
  const { openSystemSettings } = useAdapters();

  return (
    <Card tone="warning" className="p-0">
      <Row icon={icon} iconColor="warning" title={title} subtitle={message} />
      <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
        {alternative && (
          <Button
            {...alternative}
            variant="secondary"
            isCompact
            className="grow"
          />
        )}
        <Button
          label="Open system settings"
          variant="secondary"
          isCompact
          onPress={openSystemSettings}
          className="grow"
        />
      </View>
    </Card>
  );
};
