import { router } from 'expo-router';
import { View } from 'react-native';

import type { Run } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { DEVELOP_LEVELS } from '@/helpers/descriptions/develop-levels';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatNightName } from '@/helpers/formatting/format-time';
import { findFailedRigStep } from '@/helpers/run-steps';

import { ActiveDevelopments } from './ActiveDevelopments';
import { DevelopRunButton } from './DevelopRunButton';
import { RunImages } from './RunImages';
import { RunMetrics } from './RunMetrics';
import { RunSteps } from './RunSteps';
import { SendAgainButton } from './SendAgainButton';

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
    {findFailedRigStep(run) && <SendAgainButton run={run} />}
    <RunImages runId={run.id} />
    {run.frameCount > 0 && (
      <RowGroup>
        <Row
          icon="chart-line"
          title="Frames of this night"
          subtitle="Review what was accepted"
          onPress={() => router.push(`/frames?nightId=${run.nightId}`)}
        />
      </RowGroup>
    )}
  </>
);
