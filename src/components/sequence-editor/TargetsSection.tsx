import { useState } from 'react';

import { useRig } from '@/actions/rig';
import type { CatalogObject } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { TargetPickerSheet } from '@/components/catalog/TargetPickerSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import {
  createTargetValues,
  type SequenceForm,
  type TargetValues,
} from '@/helpers/parsing/sequence-form';
import {
  createDefaultTarget,
  MAX_TARGET_COUNT,
} from '@/helpers/sequence-defaults';
import { useDisclosure } from '@/hooks/use-disclosure';

import { TargetCard } from './TargetCard';

interface Props {
  form: SequenceForm;
  /** When each target is expected to be captured. */
  targetHours: (string | null)[];
}

export const TargetsSection = ({ form, targetHours }: Props) => {
  const profile = useRig().data?.profile ?? null;
  const picker = useDisclosure();
  const [targetToRemove, setTargetToRemove] = useState<TargetValues>();
  const { targets } = form.values;
  const addButtonProps = {
    label: 'Add a target',
    icon: 'plus',
    variant: 'secondary',
    onPress: picker.openModal,
  } as const;

  const setTargets = (newTargets: TargetValues[]) =>
    void form.setFieldValue('targets', newTargets);
  const addTarget = (object: CatalogObject) =>
    setTargets([
      ...targets,
      createTargetValues(createDefaultTarget(object, profile)),
    ]);
  const omitTarget = (omittedTarget?: TargetValues) =>
    targets.filter((target) => target !== omittedTarget);

  const moveTarget = (target: TargetValues, newIndex: number) => {
    const otherTargets = omitTarget(target);
    setTargets([
      ...otherTargets.slice(0, newIndex),
      target,
      ...otherTargets.slice(newIndex),
    ]);
  };

  return (
    <>
      <SectionHeader title="Targets" />
      {targets.map((target, index) => (
        <TargetCard
          key={index}
          form={form}
          target={target}
          path={`targets.${index}`}
          hours={targetHours[index]}
          onMoveUp={index > 0 ? () => moveTarget(target, index - 1) : undefined}
          onRemove={() => setTargetToRemove(target)}
        />
      ))}
      {targets.length === 0 ? (
        <EmptyState
          title="No target yet"
          message="Choose what to capture. Exposures that suit your rig are filled in."
          action={addButtonProps}
        />
      ) : (
        <Button
          {...addButtonProps}
          isDisabled={targets.length >= MAX_TARGET_COUNT}
        />
      )}
      <TargetPickerSheet
        isOpen={picker.isOpen}
        title="Add a target"
        onSelect={addTarget}
        onClose={picker.closeModal}
      />
      <ConfirmDialog
        isOpen={targetToRemove !== undefined}
        title={`Remove ${targetToRemove?.name}?`}
        message="Its framing and exposures are removed from this sequence."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => setTargets(omitTarget(targetToRemove))}
        onClose={() => setTargetToRemove(undefined)}
      />
    </>
  );
};
