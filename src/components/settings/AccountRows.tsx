import { router } from 'expo-router';

import { useAccount } from '@/actions/account';
import { useSignOut } from '@/actions/auth';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatServerAddress, SERVER_MODE_LABELS } from '@/helpers/server-url';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSession } from '@/stores/session.store';

export const AccountRows = () => {
  const session = useSession();
  const { data: account } = useAccount();
  const signOut = useSignOut();
  const signOutDialog = useDisclosure();

  return (
    <>
      <RowGroup>
        <Row
          icon="account-outline"
          title={account?.email ?? 'Your account'}
          subtitle={
            session &&
            joinDetails(
              SERVER_MODE_LABELS[session.mode],
              formatServerAddress(session.serverUrl),
            )
          }
          onPress={() => router.push('/account')}
        />
        <Row
          icon="logout"
          title="Sign out"
          hasChevron={false}
          isBusy={signOut.isPending}
          onPress={signOutDialog.openModal}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={signOutDialog.isOpen}
        title="Sign out?"
        message="Your rig carries on. This phone stops getting notifications and forgets its offline copies."
        confirmLabel="Sign out"
        onConfirm={signOut.mutate}
        onClose={signOutDialog.closeModal}
      />
    </>
  );
};
