import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import type {
  SignInFormState,
  SignInIntent,
} from '@/hooks/sign-in/use-sign-in-form';
import { useSessionStore } from '@/stores/session.store';

import { SignInFields } from './SignInFields';

const INTENT_LABELS: Record<SignInIntent, string> = {
  signIn: 'Sign in',
  createAccount: 'Create account',
  requestAccess: 'Request access',
};

interface Props {
  form: SignInFormState;
}

export const SignInForm = ({ form }: Props) => {
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const isSigningIn = form.intent === 'signIn';

  if (!form.isModeAvailable) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="No hosted service"
        message="This build of Culmina has none. Sign in to a server of your own."
        action={{
          label: 'Use my own server',
          onPress: () => form.selectMode('self'),
        }}
      />
    );
  }

  if (form.requestedEmail) {
    return (
      <EmptyState
        icon="email-check-outline"
        title="Request sent"
        message={`When there is room in the beta, your invitation code goes to ${form.requestedEmail}.`}
        action={{
          label: 'Back to sign-in',
          variant: 'secondary',
          onPress: () => form.selectIntent('signIn'),
        }}
      />
    );
  }

  const renderLink = (intent: SignInIntent, label = INTENT_LABELS[intent]) => (
    <Button
      label={label}
      variant="link"
      isDisabled={form.isSubmitting}
      onPress={() => form.selectIntent(intent)}
    />
  );

  return (
    <>
      {hasSessionExpired && isSigningIn && (
        <InlineMessage
          tone="warning"
          message="Your session has ended. Sign in again."
        />
      )}
      {form.intent === 'requestAccess' && (
        <InlineMessage message="The hosted service is in private beta. Leave your address to get an invitation." />
      )}
      <SignInFields form={form} />
      {form.submitError !== undefined && (
        <InlineMessage tone="error" message={form.submitError} />
      )}
      <View className="gap-2 pt-2">
        <Button
          label={INTENT_LABELS[form.intent]}
          isBusy={form.isSubmitting}
          onPress={form.handleSubmit}
        />
        <View className="flex-row flex-wrap -mx-2 justify-center">
          {isSigningIn
            ? renderLink('createAccount')
            : renderLink('signIn', 'Back to sign-in')}
          {isSigningIn && form.mode === 'hosted' && renderLink('requestAccess')}
        </View>
      </View>
    </>
  );
};
