import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const SHORTCUTS: { label: string; icon: IconName; path: string }[] = [
  { label: 'Frames', icon: 'chart-line', path: '/frames' },
  { label: 'Framing', icon: 'crop-rotate', path: '/framing' },
  { label: 'Sky map', icon: 'compass-outline', path: '/sky-map' },
  { label: 'Polar align', icon: 'star-four-points', path: '/polar-alignment' },
];

export const Shortcuts = () => (
  <View className="flex-row gap-2">
    {SHORTCUTS.map(({ label, icon, path }) => (
      <Touchable
        key={path}
        aria-label={label}
        onPress={() => router.push(path)}
        className="min-h-16 flex-1 items-center gap-1 rounded-card bg-surface py-2.5"
      >
        <Icon name={icon} size={24} color="accent" />
        <Text variant="smallStrong" className="text-center">
          {label}
        </Text>
      </Touchable>
    ))}
  </View>
);
