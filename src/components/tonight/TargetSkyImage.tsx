import type { Night } from '@/api/types.gen';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { FieldSkyImage } from '@/components/catalog/FieldSkyImage';
import { useNightSequence } from '@/hooks/tonight/use-night-sequence';

interface Props {
  night: Night;
  className: string;
}

/** Only a sequence made in the app tells where its target is; others get the placeholder icon. */
export const TargetSkyImage = ({ night, className }: Props) => {
  const sequence = useNightSequence(night);
  const target = sequence?.targets.find(
    ({ objectId }) => objectId === night.targetId,
  );

  return target ? (
    <FieldSkyImage
      raHours={target.centerRa}
      decDeg={target.centerDec}
      className={className}
    />
  ) : (
    <AuthenticatedImage url={null} className={className} />
  );
};
