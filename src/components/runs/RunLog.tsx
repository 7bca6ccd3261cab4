import { View } from 'react-native';

import type { Run } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { DEVELOP_LEVELS } from '@/helpers/develop-levels';
import { joinDetails } from '@/helpers/format-number';
import { formatNightName } from '@/helpers/format-time';

import { ActiveDevelopments } from './ActiveDevelopments';
import { DevelopRunButton } from './DevelopRunButton';
import { RunImages } from './RunImages';
import { RunMetrics } from './RunMetrics';
import { RunSteps } from './RunSteps';

interface Props {
  run: Run;
}

export const RunLog = ({ run }: Props) => (
  <>
    <Card className="gap-3">
      <View>
        <Text variant="heading" role="heading">
          {run.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatNightName(run.nightDate),
            DEVELOP_LEVELS[run.developLevel].title,
          )}
        </Text>
      </View>
      <RunMetrics run={run} />
    </Card>
    <RunSteps steps={run.steps} />
    <ActiveDevelopments isIncluded={({ runId }) => runId === run.id} />
    <DevelopRunButton run={run} />
    <RunImages run={run} />
  </>
);
