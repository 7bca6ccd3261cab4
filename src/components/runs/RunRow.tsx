import { View } from 'react-native';

import type { Run } from '@/api/types.gen';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatNightDate } from '@/helpers/formatting/format-time';
import { openRun } from '@/helpers/navigation/gallery-routes';

import { RUN_STATES } from './run-states';

interface Props {
  run: Run;
}

export const RunRow = ({ run }: Props) => {
  const { label, icon, color } = RUN_STATES[run.state];
  const currentStep = run.steps.find(
    ({ state }) => state === 'running' || state === 'failed',
  );

  return (
    <Row
      title={run.name}
      subtitle={joinDetails(
        formatNightDate(run.nightDate),
        run.integrationSec > 0 && formatDuration(run.integrationSec),
      )}
      leading={
        <Thumbnail
          url={run.thumbUrl}
          className="h-14 w-14 border border-border"
        />
      }
      onPress={() => openRun(run.id)}
    >
      <View className="mt-0.5 flex-row items-center gap-1">
        <Icon name={icon} size={14} color={color} />
        <Text variant="smallStrong" color={color} className="shrink">
          {joinDetails(label, currentStep?.name)}
        </Text>
      </View>
    </Row>
  );
};
