import { useTimeZone } from '@/actions/site';
import type { CalibrationSet } from '@/api/types.gen';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import {
  formatCalibrationSetName,
  formatCalibrationSettings,
  formatCalibrationTitle,
} from '@/helpers/descriptions/describe-calibration';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatFullDate } from '@/helpers/formatting/format-time';

import { DeleteRowButton } from './DeleteRowButton';

const ICONS: Record<CalibrationSet['frameType'], IconName> = {
  dark: 'camera-off-outline',
  flat: 'white-balance-sunny',
  bias: 'grain',
};

interface Props {
  set: CalibrationSet;
  isDeleting: boolean;
  onDelete: () => void;
}

export const CalibrationSetRow = ({ set, isDeleting, onDelete }: Props) => {
  const timeZone = useTimeZone();

  return (
    <Row
      icon={ICONS[set.frameType]}
      title={formatCalibrationTitle(set)}
      subtitle={formatCalibrationSettings(set)}
      action={
        <DeleteRowButton
          accessibilityLabel={`Delete ${formatCalibrationSetName(set, timeZone)}`}
          isDeleting={isDeleting}
          onPress={onDelete}
        />
      }
    >
      <Text variant="caption" color="textMuted">
        {joinDetails(set.cameraName, formatFullDate(set.capturedAt, timeZone))}
      </Text>
    </Row>
  );
};
