import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers the window without blocking touches. It is mounted last, so it is above every sheet. */
export function TopLayer({ children }: { children: ReactNode }) {
  return <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
