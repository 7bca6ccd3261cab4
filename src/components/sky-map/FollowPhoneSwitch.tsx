import { DotChip } from '@/components/DotChip';
import { Touchable } from '@/components/Touchable';
import {
  updatePreferences,
  usePreferencesStore,
} from '@/stores/preferences.store';

export const FollowPhoneSwitch = () => {
  const isOn = usePreferencesStore((preferences) => preferences.followPhone);

  return (
    <Touchable
      role="switch"
      aria-label="Follow phone"
      aria-checked={isOn}
      onPress={() => updatePreferences({ followPhone: !isOn })}
      className="min-h-11 justify-center"
    >
      <DotChip
        label="Follow phone"
        icon={isOn ? 'compass' : 'compass-off-outline'}
        iconColor={isOn ? 'accent' : 'textMuted'}
      />
    </Touchable>
  );
};
