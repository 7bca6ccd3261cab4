import { View, type ViewProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

const TONE_CLASSES = {
  neutral: '',
  warning: 'border border-warningBorder',
  error: 'border border-errorBorder',
};

export type CardTone = keyof typeof TONE_CLASSES;

interface Props extends ViewProps {
  tone?: CardTone;
}

export const Card = ({ tone = 'neutral', className, ...viewProps }: Props) => (
  <View
    className={mergeClasses(
      'overflow-hidden rounded-card bg-surface p-4',
      TONE_CLASSES[tone],
      className,
    )}
    {...viewProps}
  />
);
