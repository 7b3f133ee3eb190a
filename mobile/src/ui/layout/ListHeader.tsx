import { spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';

export function ListHeader({ children }: { children: ReactNode }) {
  return <Stack style={styles.header}>{children}</Stack>;
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
