import { updatePreferences } from '@/stores/preferences.store';
import { useIsRedLight } from '@/theme/use-colors';

import { IconButton } from './IconButton';

export const RedLightButton = () => {
  const isRedLight = useIsRedLight();

  return (
    <IconButton
      icon={isRedLight ? 'lightbulb-night' : 'lightbulb-night-outline'}
      accessibilityLabel={
        isRedLight ? 'Turn red light off' : 'Turn red light on'
      }
      onPress={() => updatePreferences({ redLight: !isRedLight })}
      className="bg-surface"
    />
  );
};
