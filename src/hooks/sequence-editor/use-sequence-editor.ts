import { router } from 'expo-router';
import { useState } from 'react';

import { useDeleteSequence, useSaveSequence } from '@/actions/sequences';
import type { Sequence } from '@/api/types.gen';
import { MAX_NAME_LENGTH } from '@/helpers/parsing/field-schemas';
import {
  createSequenceFormValues,
  getDefaultName,
  type SequenceContent,
  sequenceFormSchema,
} from '@/helpers/parsing/sequence-form';
import { useForm } from '@/hooks/use-form';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { showToast } from '@/stores/toast.store';

const COPY_SUFFIX = ' copy';

/** A copy is a new draft with the form's content; the original stays as it was saved. */
export type SaveMode = 'draft' | 'ready' | 'copy';

const getCopyName = (name: string) =>
  name.length + COPY_SUFFIX.length <= MAX_NAME_LENGTH
    ? name + COPY_SUFFIX
    : name;

/** The editor's form with its save and delete requests. Without a `sequenceId`, saving creates a sequence. */
export const useSequenceEditor = (
  initialContent: SequenceContent,
  sequenceId: string | undefined,
) => {
  const saveMutation = useSaveSequence();
  const deleteMutation = useDeleteSequence();
  const [saveMode, setSaveMode] = useState<SaveMode>('draft');
  const form = useForm({
    initialValues: createSequenceFormValues(initialContent),
    schema: sequenceFormSchema,
    onSubmit: saveContent,
  });
  const guard = useUnsavedChangesGuard(form.dirty);

  function returnToPlan(message: string) {
    guard.allowNavigation();
    showToast(message);
    router.dismissTo('/plan');
  }

  function openCopy({ id }: Sequence) {
    guard.allowNavigation();
    showToast('You are now editing the copy');
    router.replace(`/sequences/${id}`);
  }

  function saveContent(content: SequenceContent) {
    const name = content.name || getDefaultName(content.targets);
    if (saveMode === 'copy') {
      saveMutation.mutate(
        { ...content, name: getCopyName(name), state: 'draft' },
        { onSuccess: openCopy },
      );
    } else {
      const message = saveMode === 'ready' ? 'Ready to send' : 'Draft saved';
      saveMutation.mutate(
        { ...content, id: sequenceId, name, state: saveMode },
        { onSuccess: () => returnToPlan(message) },
      );
    }
  }

  return {
    form,
    guard,
    /** The mode of the save that is in flight. */
    pendingSaveMode: saveMutation.isPending ? saveMode : null,
    isDeleting: deleteMutation.isPending,
    requestError: saveMutation.error ?? deleteMutation.error,
    saveSequence: (mode: SaveMode) => {
      deleteMutation.reset();
      setSaveMode(mode);
      void form.submitForm();
    },
    deleteSequence: (id: string) => {
      saveMutation.reset();
      deleteMutation.mutate(id, {
        onSuccess: () => returnToPlan('Sequence deleted'),
      });
    },
  };
};
