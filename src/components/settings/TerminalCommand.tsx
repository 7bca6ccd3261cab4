import { setStringAsync } from 'expo-clipboard';
import { Platform, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/stores/toast.store';
import { mergeClasses } from '@/theme/merge-classes';

const MONOSPACE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

const PATH_SEGMENT_PATTERN = /\/*[^/]+\/*/g;

interface CommandArgumentProps {
  argument: string;
}

/** Wraps only after a slash. A single Text would also wrap at the hyphens of "--code". */
const CommandArgument = ({ argument }: CommandArgumentProps) => (
  <View className="max-w-full flex-row flex-wrap">
    {argument.match(PATH_SEGMENT_PATTERN)?.map((segment, index) => (
      <Text
        key={index}
        variant="small"
        className="leading-[18px]"
        style={{ fontFamily: MONOSPACE_FONT_FAMILY }}
      >
        {segment}
      </Text>
    ))}
  </View>
);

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
      <View
        accessible
        aria-label={command}
        className="flex-1 flex-row flex-wrap gap-x-2 py-2.5"
      >
        {command.split(' ').map((argument, index) => (
          <CommandArgument key={index} argument={argument} />
        ))}
      </View>
      <IconButton
        icon="content-copy"
        iconSize={18}
        accessibilityLabel={`Copy ${name}`}
        onPress={copyCommand}
      />
    </View>
  );
};
