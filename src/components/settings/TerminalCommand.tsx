import { setStringAsync } from 'expo-clipboard';
import { Platform, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/stores/toast.store';
import { mergeClasses } from '@/theme/merge-classes';

const MONOSPACE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

interface Props {
  command: string;
  /** Completes the label "Copy …". */
  name: string;
  className?: string;
}

export const TerminalCommand = ({ command, name, className }: Props) => {
  const copyCommand = async () => {
    await setStringAsync(command);
    showToast('Command copied');
  };

  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-control bg-inset pl-3',
        className,
      )}
    >
      <Text
        variant="small"
        className="flex-1 py-2.5 leading-[18px]"
        style={{ fontFamily: MONOSPACE_FONT_FAMILY }}
      >
        {command}
      </Text>
      <IconButton
        icon="content-copy"
        iconSize={18}
        accessibilityLabel={`Copy ${name}`}
        onPress={copyCommand}
      />
    </View>
  );
};
