import type { ReactNode } from 'react';

import { mergeClasses } from '@/theme/merge-classes';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { TONE_ICONS } from './InlineMessage';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

interface Props {
  title: string;
  message?: string | null;
  tone?: 'info' | 'warning' | 'error';
  icon?: IconName;
  onPress?: () => void;
  onDismiss?: () => void;
  /** A control at the trailing edge of a notice that cannot be dismissed. */
  action?: ReactNode;
  className?: string;
}

export const NoticeCard = ({
  title,
  message,
  tone = 'info',
  icon = TONE_ICONS[tone].name,
  onPress,
  onDismiss,
  action,
  className,
}: Props) => (
  <RowGroup tone={tone === 'info' ? 'neutral' : tone} className={className}>
    <Row
      title={title}
      subtitle={message}
      icon={icon}
      iconColor={TONE_ICONS[tone].color}
      onPress={onPress}
      action={
        onDismiss ? (
          <IconButton
            icon="close"
            accessibilityLabel="Dismiss"
            onPress={onDismiss}
          />
        ) : (
          action
        )
      }
      className={mergeClasses(onDismiss && 'gap-0 pr-1')}
    />
  </RowGroup>
);
