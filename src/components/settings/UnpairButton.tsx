import { useUnpairRig } from '@/actions/rig';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOffline } from '@/stores/connection.store';

interface Props {
  computerName?: string;
}

export const UnpairButton = ({ computerName = 'your rig' }: Props) => {
  const unpairing = useUnpairRig();
  const dialog = useDisclosure();
  const isOffline = useIsOffline();

  return (
    <>
      <MutationErrorCard title="Couldn’t unpair the rig" mutation={unpairing} />
      <Button
        label="Unpair rig"
        icon="link-variant-off"
        variant="destructiveOutline"
        isBusy={unpairing.isPending}
        isDisabled={isOffline}
        onPress={dialog.openModal}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={`Unpair ${computerName}?`}
        message="Culmina can no longer see, stop or park it, and a running sequence carries on in N.I.N.A. Your frames and images stay."
        confirmLabel="Unpair"
        isDestructive
        onConfirm={unpairing.mutate}
        onClose={dialog.closeModal}
      />
    </>
  );
};
