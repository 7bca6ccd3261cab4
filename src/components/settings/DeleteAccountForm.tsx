import { View } from 'react-native';
import { z } from 'zod';

import { useDeleteAccount } from '@/actions/account';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { PasswordField } from '@/components/PasswordField';
import { passwordSchema } from '@/helpers/parsing/account-schemas';
import { reportSubmitError, useForm } from '@/hooks/use-form';
import { showToast } from '@/stores/toast.store';

const schema = z.object({ password: passwordSchema });

interface Props {
  onCancel: () => void;
}

export const DeleteAccountForm = ({ onCancel }: Props) => {
  const deletion = useDeleteAccount();
  const form = useForm({
    initialValues: { password: '' },
    schema,
    onSubmit: ({ password }, helpers) =>
      deletion.mutateAsync(password).then(
        () => showToast('Account deleted'),
        (error: unknown) =>
          reportSubmitError(helpers, error, { wrong_password: 'password' }),
      ),
  });

  return (
    <>
      <PasswordField
        label="Confirm with your password"
        autoComplete="current-password"
        {...form.bindField('password')}
      />
      {form.submitError !== undefined && (
        <InlineMessage tone="error" message={form.submitError} />
      )}
      <View className="mt-1 flex-row gap-2">
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={form.isSubmitting}
          onPress={onCancel}
          className="flex-1"
        />
        <Button
          label="Delete"
          variant="destructive"
          icon="trash-can-outline"
          isBusy={form.isSubmitting}
          onPress={form.handleSubmit}
          className="flex-1"
        />
      </View>
    </>
  );
};
