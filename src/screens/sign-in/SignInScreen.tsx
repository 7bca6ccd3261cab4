import { View } from 'react-native';

import { KeyboardAvoidingArea } from '@/components/KeyboardAvoidingArea';
import { RedLightButton } from '@/components/RedLightButton';
import { SafeArea } from '@/components/SafeArea';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SignInForm } from '@/components/sign-in/SignInForm';
import { StarField } from '@/components/sign-in/StarField';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { SERVER_MODE_LABELS } from '@/helpers/server-url';
import { useSignInForm } from '@/hooks/sign-in/use-sign-in-form';
import { useBackButton } from '@/hooks/use-back-button';

const MODE_OPTIONS = [
  { value: 'hosted', label: SERVER_MODE_LABELS.hosted },
  { value: 'self', label: SERVER_MODE_LABELS.self },
] as const;

export const SignInScreen = () => {
  const form = useSignInForm();
  useBackButton(() => form.selectIntent('signIn'), form.intent !== 'signIn');

  return (
    <KeyboardAvoidingArea>
      <StarField />
      <SafeArea className="flex-1">
        <ScreenScrollView contentContainerClassName="max-w-md gap-3.5 px-6">
          <View className="-mr-2 items-end pt-3.5">
            <RedLightButton />
          </View>
          <Wordmark
            caption="From first light to finished image"
            className="pb-5 pt-1"
          />
          <SegmentedControl
            options={MODE_OPTIONS}
            value={form.mode}
            onChange={form.selectMode}
          />
          <SignInForm form={form} />
          <Text variant="small" color="textMuted" className="text-center">
            Open source · No trackers · No ads
          </Text>
        </ScreenScrollView>
      </SafeArea>
    </KeyboardAvoidingArea>
  );
};
