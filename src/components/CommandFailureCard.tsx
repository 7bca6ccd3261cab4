import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CommandControl } from '@/actions/commands';

import { NoticeCard } from './NoticeCard';

interface Props {
  command: Pick<CommandControl, 'failure' | 'dismissFailure'>;
  className?: string;
}

/** Shows why a command was refused or failed; renders nothing otherwise. */
export const CommandFailureCard = ({
  command: { failure, dismissFailure },
  className,
}: Props) => {
  const title = failure?.title;

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    failure && (
      <NoticeCard
        tone="error"
        title={failure.title}
        message={failure.reason}
        onDismiss={dismissFailure}
        className={className}
      />
    )
  );
};
