import { useState } from 'react';

import { useDevelopImage } from '@/actions/developments';
import type { FinishedImage } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { DevelopLevelPicker } from '@/components/DevelopLevelPicker';
import { InlineMessage } from '@/components/InlineMessage';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { Sheet } from '@/components/Sheet';
import { DEVELOP_LEVELS } from '@/helpers/descriptions/develop-levels';
import { useIsOffline } from '@/stores/connection.store';

interface Props {
  image: FinishedImage;
  onClose: () => void;
}

export const DevelopAgainSheet = ({ image, onClose }: Props) => {
  const isOffline = useIsOffline();
  const developImage = useDevelopImage(image.id);
  const [level, setLevel] = useState(image.developLevel);

  return (
    <Sheet
      isOpen
      title="Develop again"
      subtitle={`${image.target} was developed at ${DEVELOP_LEVELS[image.developLevel].title}.`}
      onClose={onClose}
      footer={
        <>
          <MutationErrorCard
            title="Couldn’t start developing"
            mutation={developImage}
          />
          <Button
            label={`Develop at ${DEVELOP_LEVELS[level].title}`}
            icon="auto-fix"
            isBusy={developImage.isPending}
            isDisabled={isOffline}
            onPress={() => developImage.mutate(level, { onSuccess: onClose })}
          />
        </>
      }
    >
      <DevelopLevelPicker value={level} onChange={setLevel} />
      <InlineMessage message="This image stays until the new one replaces it." />
    </Sheet>
  );
};
