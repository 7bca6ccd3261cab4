import { useAccount } from '@/actions/account';
import { useHealth } from '@/actions/health';
import { useTimeZone } from '@/actions/site';
import { Dot } from '@/components/Dot';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ChangePasswordForm } from '@/components/settings/ChangePasswordForm';
import { DeleteAccountForm } from '@/components/settings/DeleteAccountForm';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';
import { joinDetails } from '@/helpers/formatting/format-number';
import { formatFullDate } from '@/helpers/formatting/format-time';
import { formatServerAddress, SERVER_MODE_LABELS } from '@/helpers/server-url';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOffline } from '@/stores/connection.store';
import { useSession } from '@/stores/session.store';

export const AccountScreen = () => {
  const accountQuery = useAccount();
  const { data: health } = useHealth();
  const session = useSession();
  const timeZone = useTimeZone();
  const isOffline = useIsOffline();
  const passwordSheet = useDisclosure();
  const deletionSheet = useDisclosure();

  return (
    <StackScreen title="Account">
      <QueryState
        query={accountQuery}
        subject="your account"
        skeleton={<SkeletonRows rowCount={2} />}
      >
        {(account) => (
          <RowGroup>
            <Row
              icon="account-outline"
              title={account.email}
              subtitle={`Since ${formatFullDate(account.createdAt, timeZone)}`}
            />
            {session && (
              <Row
                icon="server-outline"
                title={formatServerAddress(session.serverUrl)}
                subtitle={joinDetails(
                  SERVER_MODE_LABELS[session.mode],
                  health && `Version ${health.version}`,
                )}
                trailing={<Dot state={isOffline ? 'off' : 'on'} />}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
      <RowGroup>
        <Row
          icon="key-outline"
          title="Change password"
          subtitle="Signs out your other devices"
          isDisabled={isOffline}
          onPress={passwordSheet.openModal}
        />
        <Row
          icon="trash-can-outline"
          iconColor="error"
          title="Delete account"
          titleColor="error"
          subtitle="With all its frames and images"
          isDisabled={isOffline}
          onPress={deletionSheet.openModal}
        />
      </RowGroup>
      <Sheet
        isOpen={passwordSheet.isOpen}
        title="Change password"
        subtitle="This phone stays signed in. Your other devices are signed out."
        onClose={passwordSheet.closeModal}
      >
        <ChangePasswordForm onChanged={passwordSheet.closeModal} />
      </Sheet>
      <Sheet
        isOpen={deletionSheet.isOpen}
        title="Delete your account?"
        subtitle="Your frames, images, sequences and calibration library are erased from the server for good. The files on your rig stay."
        onClose={deletionSheet.closeModal}
      >
        <DeleteAccountForm onCancel={deletionSheet.closeModal} />
      </Sheet>
    </StackScreen>
  );
};
