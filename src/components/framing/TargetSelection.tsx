import { useState } from 'react';

import { TargetPickerSheet } from '@/components/catalog/TargetPickerSheet';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { useCurrentTarget } from '@/hooks/framing/use-current-target';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Framing } from '@/stores/reframing.store';

import { FramingSkeleton } from './FramingSkeleton';
import { ObjectFraming } from './ObjectFraming';

/** Framing without a given object: it starts from the rig's current target, or from one that the user picks. */
export const TargetSelection = () => {
  const picker = useDisclosure();
  const { isLoading, objectId, framing } = useCurrentTarget();
  // Held in state, so that the frame stays when the rig moves on to another target.
  const [selection, setSelection] = useState<{
    objectId: string;
    framing?: Framing;
  }>();
  if (!selection && !isLoading && objectId) setSelection({ objectId, framing });

  return (
    <>
      {selection ? (
        <ObjectFraming
          key={selection.objectId}
          objectId={selection.objectId}
          initialFraming={selection.framing}
          isReframing={false}
          onChangeTarget={picker.openModal}
        />
      ) : (
        <StackScreen title="Framing">
          {isLoading ? (
            <FramingSkeleton />
          ) : (
            <EmptyState
              icon="crop-rotate"
              title="What do you want to frame?"
              message="See how a target fits your sensor, then slew to it or save it to a sequence."
              action={{
                label: 'Choose a target',
                icon: 'magnify',
                onPress: picker.openModal,
              }}
            />
          )}
        </StackScreen>
      )}
      <TargetPickerSheet
        isOpen={picker.isOpen}
        title="Frame a target"
        onSelect={({ id }) => setSelection({ objectId: id })}
        onClose={picker.closeModal}
      />
    </>
  );
};
