import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { zAccessRequest } from '@/api/zod.gen';
import { PasswordField } from '@/components/PasswordField';
import { TextField } from '@/components/TextField';
import { NEW_PASSWORD_HINT } from '@/helpers/parsing/account-schemas';
import type { SignInFormState } from '@/hooks/sign-in/use-sign-in-form';

const MAX_MESSAGE_LENGTH =
  zAccessRequest.shape.message.unwrap().unwrap().maxLength ?? undefined;

const VERBATIM_FIELD_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

interface Props {
  form: SignInFormState;
}

export const SignInFields = ({
  form: { mode, intent, bindField, handleSubmit },
}: Props) => {
  const invitationCodeRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const lastFieldRef = useRef<TextInput>(null);
  const isOwnServer = mode === 'self';
  const isNewAccount = intent === 'createAccount';

  return (
    <>
      {isOwnServer && (
        <TextField
          label="Server address"
          placeholder="astro-pc.local:4400"
          keyboardType="url"
          textContentType="URL"
          onSubmitEditing={() =>
            (invitationCodeRef.current ?? emailRef.current)?.focus()
          }
          {...VERBATIM_FIELD_PROPS}
          {...bindField('serverUrl')}
        />
      )}
      {isNewAccount && (
        <TextField
          ref={invitationCodeRef}
          label="Invitation code"
          hint={
            isOwnServer
              ? 'A new server prints its first code when it starts'
              : undefined
          }
          autoComplete="off"
          onSubmitEditing={() => emailRef.current?.focus()}
          {...VERBATIM_FIELD_PROPS}
          autoCapitalize="characters"
          {...bindField('invitationCode')}
        />
      )}
      <TextField
        ref={emailRef}
        label="E-mail"
        keyboardType="email-address"
        autoComplete="email"
        textContentType="username"
        onSubmitEditing={() => lastFieldRef.current?.focus()}
        {...VERBATIM_FIELD_PROPS}
        {...bindField('email')}
      />
      {intent === 'requestAccess' ? (
        <TextField
          ref={lastFieldRef}
          label="Your rig and your sky (optional)"
          maxLength={MAX_MESSAGE_LENGTH}
          returnKeyType="send"
          onSubmitEditing={handleSubmit}
          {...bindField('message')}
        />
      ) : (
        <PasswordField
          ref={lastFieldRef}
          label="Password"
          hint={isNewAccount ? NEW_PASSWORD_HINT : undefined}
          autoComplete={isNewAccount ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
          {...bindField('password')}
        />
      )}
    </>
  );
};
