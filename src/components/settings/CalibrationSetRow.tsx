import { useTimeZone } from '@/actions/site';
import type { CalibrationSet } from '@/api/types.gen';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import {
  formatCalibrationSettings,
  formatCalibrationTitle,
} from '@/helpers/describe-calibration';
import { joinDetails } from '@/helpers/format-number';
import { formatFullDate } from '@/helpers/format-time';

const ICONS: Record<CalibrationSet['frameType'], IconName> = {
  dark: 'camera-off-outline',
  flat: 'white-balance-sunny',
  bias: 'grain',
};

interface Props {
  set: CalibrationSet;
}

export const CalibrationSetRow = ({ set }: Props) => {
  const timeZone = useTimeZone();

  return (
    <Row
      icon={ICONS[set.frameType]}
      title={formatCalibrationTitle(set)}
      subtitle={formatCalibrationSettings(set)}
    >
      <Text variant="caption" color="textMuted">
        {joinDetails(set.cameraName, formatFullDate(set.capturedAt, timeZone))}
      </Text>
    </Row>
  );
};
