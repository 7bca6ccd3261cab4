import type { Night } from '@/api/types.gen';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';

import { FieldSkyImage } from './FieldSkyImage';
import { useNightSequence } from './night-hooks';

interface Props {
  night: Night;
  className: string;
}

/** Only a sequence made in the app tells where its target is; others get an empty image well. */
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
