import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ area: { flex: 1 } });

interface Props {
  children: ReactNode;
}

/** Fills the screen above the keyboard. Android needs the padding too, because the app draws edge to edge. */
export const KeyboardAvoidingArea = ({ children }: Props) => (
  <KeyboardAvoidingView behavior="padding" style={styles.area}>
    {children}
  </KeyboardAvoidingView>
);
