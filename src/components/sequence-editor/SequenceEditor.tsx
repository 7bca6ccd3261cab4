import { View } from 'react-native';

import type { Sequence } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DiscardChangesDialog } from '@/components/DiscardChangesDialog';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { NoticeCard } from '@/components/NoticeCard';
import { StackScreen } from '@/components/StackScreen';
import { getErrorMessage } from '@/helpers/api-error';
import { isSequenceActive } from '@/helpers/descriptions/describe-sequence';
import type { SequenceContent } from '@/helpers/parsing/sequence-form';
import {
  type SaveMode,
  useSequenceEditor,
} from '@/hooks/sequence-editor/use-sequence-editor';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOffline } from '@/stores/connection.store';

import { SequenceFields } from './SequenceFields';

interface Props {
  initialContent: SequenceContent;
  /** The current record; absent for a new sequence, and once another phone has deleted it. */
  sequence?: Sequence;
}

export const SequenceEditor = ({ initialContent, sequence }: Props) => {
  const isOffline = useIsOffline();
  const deleteDialog = useDisclosure();
  const {
    form,
    guard,
    pendingSaveMode,
    isDeleting,
    requestError,
    saveSequence,
    deleteSequence,
  } = useSequenceEditor(initialContent, sequence?.id);
  const isLocked = sequence !== undefined && isSequenceActive(sequence);
  const isDisabled = isOffline || isDeleting || pendingSaveMode !== null;

  const bindSave = (mode: SaveMode) => ({
    isDisabled,
    isBusy: pendingSaveMode === mode,
    onPress: () => saveSequence(mode),
  });

  const headerButtons = sequence && (
    <View className="-mr-2.5 flex-row">
      <IconButton
        icon="content-copy"
        iconSize={20}
        accessibilityLabel="Duplicate sequence"
        {...bindSave('copy')}
      />
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel="Delete sequence"
        isDisabled={isDisabled || isLocked}
        isBusy={isDeleting}
        onPress={deleteDialog.openModal}
      />
    </View>
  );

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <InlineMessage tone="error" message="Check the marked fields." />
      )}
      {requestError && (
        <InlineMessage tone="error" message={getErrorMessage(requestError)} />
      )}
      {isLocked ? (
        <Button label="Save as a copy" {...bindSave('copy')} />
      ) : (
        <View className="flex-row gap-2">
          <Button
            label="Save as draft"
            variant="secondary"
            className="flex-1"
            {...bindSave('draft')}
          />
          <Button
            label="Save as ready"
            className="flex-1"
            {...bindSave('ready')}
            isDisabled={isDisabled || form.values.targets.length === 0}
          />
        </View>
      )}
    </>
  );

  return (
    <StackScreen
      title={sequence ? 'Edit sequence' : 'New sequence'}
      headerTrailing={headerButtons}
      footer={footer}
    >
      {isLocked && (
        <NoticeCard
          title="The rig is running this sequence"
          message="It cannot change until it ends. You can save your changes as a copy."
        />
      )}
      <SequenceFields form={form} />
      <DiscardChangesDialog guard={guard} />
      {sequence && (
        <ConfirmDialog
          isOpen={deleteDialog.isOpen}
          title={`Delete ${sequence.name}?`}
          message="Its runs and images stay in the Gallery."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteSequence(sequence.id)}
          onClose={deleteDialog.closeModal}
        />
      )}
    </StackScreen>
  );
};
