import { View } from 'react-native';

import { UNKNOWN_VALUE } from '@/helpers/formatting/format-number';

import { RowGroup } from './RowGroup';
import { Text } from './Text';

interface Props {
  /** Values by label; null shows as unknown. */
  details: Record<string, string | null>;
}

/** A card of labelled facts. */
export const DetailList = ({ details }: Props) => (
  <RowGroup>
    {Object.entries(details).map(([label, value]) => (
      <View key={label} accessible className="flex-row gap-4 px-3.5 py-3">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="captionStrong" className="flex-1 text-right">
          {value ?? UNKNOWN_VALUE}
        </Text>
      </View>
    ))}
  </RowGroup>
);
