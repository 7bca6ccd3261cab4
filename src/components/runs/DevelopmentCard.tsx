import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import type { Development } from '@/api/types.gen';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { isKnown, joinDetails } from '@/helpers/formatting/format-number';
import { useColors } from '@/theme/use-colors';

const STAGE_LABELS: Record<Development['stage'], string> = {
  stacking: 'Stacking',
  developing: 'Developing',
};

const describeProgress = ({ state, message, etaSec }: Development) =>
  state === 'queued'
    ? 'Waiting to start'
    : joinDetails(
        message ?? 'In progress',
        isKnown(etaSec) && `${formatDuration(etaSec)} left`,
      );

interface Props {
  development: Development;
}

export const DevelopmentCard = ({ development }: Props) => {
  const colors = useColors();
  const title = `${STAGE_LABELS[development.stage]} ${development.targetName}`;
  const percent = Math.round(development.progress * 100);

  return (
    <RowGroup>
      <Row
        title={title}
        subtitle={describeProgress(development)}
        leading={
          <View aria-hidden>
            <CircularProgress
              size={40}
              width={3}
              fill={percent}
              rotation={0}
              lineCap="round"
              tintColor={colors.accent}
              backgroundColor={colors.borderStrong}
            >
              {() => (
                <Text variant="smallStrong" isTabular allowFontScaling={false}>
                  {percent}
                </Text>
              )}
            </CircularProgress>
          </View>
        }
      >
        <ProgressBar
          progress={development.progress}
          accessibilityLabel={title}
          className="mt-1.5"
        />
      </Row>
    </RowGroup>
  );
};
