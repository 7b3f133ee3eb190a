import { sizes, spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form row for a `RowGroup`: the label at the start, the control at the end, any error below. */
export function FieldRow({ label, hint, error, children }: FieldLabelProps & { children: ReactNode }) {
  return (
    <View style={[styles.container, Boolean(error) && styles.containerWithError]}>
      <Row gap="sm" style={styles.row}>
        <View style={styles.label}>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          ) : null}
        </View>
        {children}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  containerWithError: { paddingBottom: spacing.md },
  row: { minHeight: sizes.control },
  label: { flex: 1, minWidth: 56, paddingVertical: spacing.sm },
});
