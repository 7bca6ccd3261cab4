import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { mergeClasses } from '@/theme/merge-classes';
import { TRANSITION_DURATION_MS } from '@/theme/tokens';

import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const THUMB_TRAVEL_PT = 20;

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** Drawn by the app, because the system switches keep white parts in red light. */
export const Switch = ({
  value,
  onChange,
  accessibilityLabel,
  isDisabled,
  isBusy,
}: Props) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL_PT : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      isDisabled={isDisabled}
      isBusy={isBusy}
      onPress={() => onChange(!value)}
      className="h-11 justify-center"
    >
      <View
        className={mergeClasses(
          'h-7 w-12 flex-row rounded-full p-[3px]',
          value ? 'bg-primary' : 'bg-surfaceRaised',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={mergeClasses(
              'h-[22px] w-[22px] items-center justify-center rounded-full',
              value ? 'bg-text' : 'border-2 border-textMuted',
            )}
          >
            {isBusy && (
              <Spinner size={14} color={value ? 'background' : 'text'} />
            )}
          </View>
        </Animated.View>
      </View>
    </Touchable>
  );
};
