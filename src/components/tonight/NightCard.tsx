import { router } from 'expo-router';
import { View } from 'react-native';

import { useRunImages } from '@/actions/images';
import { useIsSequenceRunning } from '@/actions/nights';
import type { Night } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InlineMessage } from '@/components/InlineMessage';
import { openImage, openRun } from '@/helpers/navigation/gallery-routes';
import { useIsCaptureUnconfirmed } from '@/hooks/tonight/use-is-capture-unconfirmed';

import { NightHero } from './NightHero';
import { SessionBar } from './SessionBar';

interface Props {
  night: Night;
  runId: string;
}

export const NightCard = ({ night, runId }: Props) => {
  const isSequenceRunning = useIsSequenceRunning();
  const isUnconfirmed = useIsCaptureUnconfirmed();
  const runImages = useRunImages(runId);
  const [firstImage, secondImage] = runImages;

  return (
    <Card className="p-0">
      <NightHero night={night} runImages={runImages} />
      <View className="gap-3 px-4 pb-4 pt-3">
        <SessionBar night={night} />
        {night.state === 'paused' && !isUnconfirmed && (
          <InlineMessage
            icon="camera-iris"
            message="Capture continues. Only processing waits for your answer."
          />
        )}
        {!isSequenceRunning && (
          <View className="flex-row gap-2">
            <Button
              label="Run log"
              variant="secondary"
              onPress={() => openRun(runId)}
              className="flex-1"
            />
            {firstImage && (
              <Button
                label={secondImage ? 'View images' : 'View image'}
                onPress={() =>
                  secondImage
                    ? router.navigate('/gallery')
                    : openImage(firstImage.id)
                }
                className="flex-1"
              />
            )}
          </View>
        )}
      </View>
    </Card>
  );
};
