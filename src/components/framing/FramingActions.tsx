import { View } from 'react-native';

import { useDevice } from '@/actions/devices';
import { useSlewAndCenter } from '@/actions/framing';
import { useRig } from '@/actions/rig';
import type { CatalogObject } from '@/api/types.gen';
import type { FieldOfView } from '@/astronomy/field-of-view';
import { Button } from '@/components/Button';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { AbortSlewButton } from '@/components/devices/AbortSlewButton';
import { InlineMessage } from '@/components/InlineMessage';
import { AddToSequenceSheet } from '@/components/sequence/AddToSequenceSheet';
import {
  formatDeclination,
  formatRightAscension,
} from '@/helpers/formatting/format-coordinates';
import { formatQuantity } from '@/helpers/formatting/format-number';
import { finishReframing } from '@/helpers/navigation/planning-routes';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { Framing } from '@/stores/reframing.store';
import { showToast } from '@/stores/toast.store';

const describeMotion = (
  { centerRa, centerDec, rotationDeg }: Framing,
  hasRotator: boolean,
) =>
  [
    `The mount moves to RA ${formatRightAscension(centerRa)}, Dec ${formatDeclination(centerDec)} and centres by plate solving.`,
    hasRotator
      ? `The rotator turns to ${formatQuantity(rotationDeg, '°')}.`
      : 'The camera keeps its angle.',
    'Make sure nothing is in its way.',
  ].join(' ');

interface Props {
  object: CatalogObject;
  field: FieldOfView;
  framing: Framing;
  /** Whether the sequence editor waits for the result. */
  isReframing: boolean;
}

export const FramingActions = ({
  object,
  field,
  framing,
  isReframing,
}: Props) => {
  const confirmation = useDisclosure();
  const sequenceSheet = useDisclosure();
  const rigState = useRig().data?.state;
  const hasRotator = useDevice('rotator')?.connected ?? false;
  const isMountSlewing = useDevice('mount')?.status?.slewing ?? false;
  const slew = useSlewAndCenter(() => showToast(`${object.name} is centred`));
  const progressLabel = isMountSlewing ? 'Slewing…' : 'Centring…';

  const sendFraming = () =>
    slew.sendCommand({
      ...framing,
      objectId: object.id,
      fovWidthDeg: field.widthDeg,
      fovHeightDeg: field.heightDeg,
    });

  return (
    <View className="gap-3">
      {rigState === 'unpaired' && (
        <InlineMessage message="Pair your rig in Settings to slew to this frame." />
      )}
      {rigState === 'online' && !hasRotator && (
        <InlineMessage message="No rotator is connected, so the rig only centres. Turn the camera by hand to match." />
      )}
      <CommandFailureCard command={slew} />
      <AbortSlewButton isSlewPending={slew.isRunning} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Save to sequence"
          variant="secondary"
          onPress={
            isReframing
              ? () => finishReframing(framing)
              : sequenceSheet.openModal
          }
          className="grow px-1"
        />
        <Button
          label={slew.isRunning ? progressLabel : 'Slew & centre'}
          icon="crosshairs"
          isBusy={slew.isRunning}
          isDisabled={slew.isDisabled}
          onPress={confirmation.openModal}
          className="grow px-1"
        />
      </View>
      <ConfirmDialog
        isOpen={confirmation.isOpen}
        title={`Slew and centre on ${object.name}?`}
        message={describeMotion(framing, hasRotator)}
        confirmLabel="Slew"
        onConfirm={sendFraming}
        onClose={confirmation.closeModal}
      />
      <AddToSequenceSheet
        isOpen={sequenceSheet.isOpen}
        object={object}
        framing={framing}
        onClose={sequenceSheet.closeModal}
      />
    </View>
  );
};
