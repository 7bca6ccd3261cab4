import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  children: ReactNode;
}

/** Sets readings apart on a sheet, whose own background is that of a card. */
export const InsetPanel = ({ children }: Props) => (
  <View className="rounded-card bg-inset px-3.5 py-3">{children}</View>
);
