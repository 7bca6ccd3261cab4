import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { useChangePassword } from '@/actions/account';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { PasswordField } from '@/components/PasswordField';
import {
  NEW_PASSWORD_HINT,
  newPasswordSchema,
  passwordSchema,
} from '@/helpers/parsing/account-schemas';
import { reportSubmitError, useForm } from '@/hooks/use-form';
import { showToast } from '@/stores/toast.store';

const schema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

interface Props {
  onChanged: () => void;
}

export const ChangePasswordForm = ({ onChanged }: Props) => {
  const passwordChange = useChangePassword();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema,
    onSubmit: async (passwords, helpers) => {
      try {
        await passwordChange.mutateAsync(passwords);
        showToast('Password changed');
        onChanged();
      } catch (error) {
        reportSubmitError(helpers, error, {
          wrong_password: 'currentPassword',
        });
      }
    },
  });

  return (
    <>
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
        {...form.bindField('currentPassword')}
      />
      <PasswordField
        ref={newPasswordRef}
        label="New password"
        hint={NEW_PASSWORD_HINT}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.handleSubmit}
        {...form.bindField('newPassword')}
      />
      {form.submitError !== undefined && (
        <InlineMessage tone="error" message={form.submitError} />
      )}
      <Button
        label="Save password"
        isBusy={form.isSubmitting}
        onPress={form.handleSubmit}
        className="mt-1"
      />
    </>
  );
};
