import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({ area: { flex: 1 } });

interface Props {
  children: ReactNode;
}

/** Fills the screen above the keyboard. Android needs the padding too, because the app draws edge to edge. */
export const KeyboardAvoidingArea = ({ children }: Props) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The children's padding for the bottom inset stays behind the keyboard.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.area}
    >
      {children}
    </KeyboardAvoidingView>
  );
};
