import { spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../ui';

/** Puts `button` beside a pressable row, because screen readers cannot reach a button inside one. */
export function RowWithButton({ button, children }: { button?: ReactNode; children: ReactNode }) {
  if (!button) return children;
  return (
    <Row gap="none" style={styles.row}>
      <Stack fill>{children}</Stack>
      {button}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.md } });
