import { useLocalSearchParams } from 'expo-router';

import { ObjectFraming } from '@/components/framing/ObjectFraming';
import { TargetSelection } from '@/components/framing/TargetSelection';
import { parseReframingParams } from '@/helpers/navigation/planning-routes';

export const FramingScreen = () => {
  const params = useLocalSearchParams<{ objectId?: string }>();
  const sequenceFraming = parseReframingParams(params);
  if (!params.objectId) return <TargetSelection />;

  return (
    <ObjectFraming
      key={params.objectId}
      objectId={params.objectId}
      initialFraming={sequenceFraming ?? undefined}
      isReframing={sequenceFraming !== null}
    />
  );
};
