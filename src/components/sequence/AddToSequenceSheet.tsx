import { View } from 'react-native';

import { useRig } from '@/actions/rig';
import { useSaveSequence, useSequences } from '@/actions/sequences';
import { useSite } from '@/actions/site';
import type { CatalogObject, Sequence } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { ObjectThumbnail } from '@/components/catalog/ObjectThumbnail';
import { InlineMessage } from '@/components/InlineMessage';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/SkeletonRows';
import { getErrorMessage } from '@/helpers/api-error';
import {
  isSequenceActive,
  summarizeTargets,
} from '@/helpers/descriptions/describe-sequence';
import { openSequence } from '@/helpers/navigation/planning-routes';
import {
  createDefaultOptions,
  createDefaultTarget,
  MAX_TARGET_COUNT,
} from '@/helpers/sequence-defaults';
import { useIsOffline } from '@/stores/connection.store';
import type { Framing } from '@/stores/reframing.store';

const MAX_LISTED_COUNT = 20;

const canAddTarget = (sequence: Sequence) =>
  sequence.origin === 'app' &&
  !isSequenceActive(sequence) &&
  sequence.targets.length < MAX_TARGET_COUNT;

interface Props {
  isOpen: boolean;
  object: CatalogObject;
  framing?: Framing;
  onClose: () => void;
}

/** Saves `object` to a new or an existing sequence, then opens that sequence's editor. */
export const AddToSequenceSheet = ({
  isOpen,
  object,
  framing,
  onClose,
}: Props) => {
  const isOffline = useIsOffline();
  const { data: rig } = useRig();
  const { data: site } = useSite();
  const sequencesQuery = useSequences();
  const saveSequence = useSaveSequence();
  const isDisabled = isOffline || saveSequence.isPending;
  const hasNoChoice = sequencesQuery.data?.some(canAddTarget) === false;

  const isSaving = (id?: string) =>
    saveSequence.isPending && saveSequence.variables.id === id;

  const addTarget = (sequence?: Sequence) =>
    saveSequence.mutate(
      {
        id: sequence?.id,
        name: sequence?.name ?? object.name,
        state: !sequence || sequence.state === 'draft' ? 'draft' : 'ready',
        targets: [
          ...(sequence?.targets ?? []),
          createDefaultTarget(object, rig?.profile ?? null, framing),
        ],
        options: sequence?.options ?? createDefaultOptions(site?.horizonAltDeg),
      },
      {
        onSuccess: ({ id }) => {
          onClose();
          openSequence(id);
        },
      },
    );

  return (
    <Sheet
      isOpen={isOpen}
      title={`Add ${object.name}`}
      subtitle={`${hasNoChoice ? 'Start' : 'Choose'} a sequence. You can set the exposures next.`}
      onClose={onClose}
      footer={
        <>
          {isOffline && (
            <InlineMessage
              tone="warning"
              message="You can add it once you are back online."
            />
          )}
          {saveSequence.error && (
            <InlineMessage
              tone="error"
              message={getErrorMessage(saveSequence.error)}
            />
          )}
          <Button
            label="New sequence"
            icon="plus"
            isDisabled={isDisabled}
            isBusy={isSaving()}
            onPress={addTarget}
          />
        </>
      }
    >
      <QueryState
        query={sequencesQuery}
        subject="your sequences"
        skeleton={
          <View className="-mx-3.5">
            <SkeletonRows rowCount={2} hasThumbnail />
          </View>
        }
      >
        {(sequences) => (
          <RowGroup className="-mx-3.5">
            {sequences
              .filter(canAddTarget)
              .slice(0, MAX_LISTED_COUNT)
              .map((sequence) => (
                <Row
                  key={sequence.id}
                  title={sequence.name}
                  subtitle={summarizeTargets(sequence.targets)}
                  leading={<ObjectThumbnail objectId={sequence.targetIds[0]} />}
                  isDisabled={isDisabled}
                  isBusy={isSaving(sequence.id)}
                  onPress={() => addTarget(sequence)}
                />
              ))}
          </RowGroup>
        )}
      </QueryState>
    </Sheet>
  );
};
