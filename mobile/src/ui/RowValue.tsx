import { spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from './theme';

/** A row's amount and badges. They stack at the row's end, or with large text, form a line below its title. */
export function RowValue({ children }: { children: ReactNode }) {
  return <View style={useIsLargeText() ? styles.below : styles.beside}>{children}</View>;
}

const styles = StyleSheet.create({
  beside: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
