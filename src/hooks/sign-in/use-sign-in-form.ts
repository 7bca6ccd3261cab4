import { useState } from 'react';
import { z } from 'zod';

import { useRequestAccess, useSignIn } from '@/actions/auth';
import {
  emailSchema,
  invitationCodeSchema,
  newPasswordSchema,
  passwordSchema,
} from '@/helpers/parsing/account-schemas';
import { serverUrlSchema } from '@/helpers/server-url';
import { reportSubmitError, useForm } from '@/hooks/use-form';
import { ServerProbeError } from '@/services/server-probe.service';
import { useAdapters } from '@/services/services-context';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { ServerChoice } from '@/stores/session.store';

export type SignInIntent = 'signIn' | 'createAccount' | 'requestAccess';
type ServerMode = ServerChoice['mode'];

const hiddenFieldSchema = z.string().transform(() => '');

const PASSWORD_SCHEMAS = {
  signIn: passwordSchema,
  createAccount: newPasswordSchema,
  requestAccess: hiddenFieldSchema,
};

const FIELDS_BY_ERROR_CODE = {
  invalid_credentials: 'password',
  invalid_code: 'invitationCode',
  email_taken: 'email',
};

const createSchema = (mode: ServerMode, intent: SignInIntent) =>
  z.object({
    serverUrl: mode === 'self' ? serverUrlSchema : hiddenFieldSchema,
    invitationCode:
      intent === 'createAccount' ? invitationCodeSchema : hiddenFieldSchema,
    email: emailSchema,
    password: PASSWORD_SCHEMAS[intent],
    message: z.string().trim(),
  });

type SignInValues = z.output<ReturnType<typeof createSchema>>;

/** One form for the three intents, so that typed text survives a switch between them. */
export const useSignInForm = () => {
  const { hostedServerUrl } = useAdapters();
  const lastServer = usePreferencesStore(
    (preferences) => preferences.lastServer,
  );
  const [mode, setMode] = useState<ServerMode>(
    hostedServerUrl ? (lastServer?.mode ?? 'hosted') : 'self',
  );
  const [intent, setIntent] = useState<SignInIntent>('signIn');
  const signIn = useSignIn();
  const accessRequest = useRequestAccess();

  const sendValues = ({
    email,
    password,
    invitationCode,
    message,
    ...values
  }: SignInValues) => {
    const serverUrl =
      mode === 'hosted' && hostedServerUrl ? hostedServerUrl : values.serverUrl;
    return intent === 'requestAccess'
      ? accessRequest.mutateAsync({ serverUrl, email, message })
      : signIn.mutateAsync({
          server: { serverUrl, mode },
          credentials: { email, password },
          invitationCode,
        });
  };

  const form = useForm({
    initialValues: {
      serverUrl: lastServer?.mode === 'self' ? lastServer.serverUrl : '',
      invitationCode: '',
      email: '',
      password: '',
      message: '',
    },
    schema: createSchema(mode, intent),
    onSubmit: (values, helpers) =>
      sendValues(values).catch((error: unknown) => {
        if (!(error instanceof ServerProbeError))
          reportSubmitError(helpers, error, FIELDS_BY_ERROR_CODE);
        else if (mode === 'self')
          helpers.setFieldError('serverUrl', error.message);
        else helpers.setStatus(error.message);
      }),
  });

  const selectIntent = (nextIntent: SignInIntent) => {
    setIntent(nextIntent);
    accessRequest.reset();
    form.resetForm({ values: form.values });
  };

  const selectMode = (nextMode: ServerMode) => {
    setMode(nextMode);
    selectIntent(intent === 'requestAccess' ? 'signIn' : intent);
  };

  return {
    ...form,
    mode,
    selectMode,
    intent,
    selectIntent,
    isModeAvailable: mode === 'self' || hostedServerUrl !== null,
    requestedEmail: accessRequest.isSuccess
      ? accessRequest.variables.email
      : null,
  };
};

export type SignInFormState = ReturnType<typeof useSignInForm>;
