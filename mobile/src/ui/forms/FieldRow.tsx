import { sizes, spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { useIsLargeText } from '../theme';
import { FieldError } from './FieldError';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  error?: string;
}

interface Props extends FieldLabelProps {
  /** Keeps a control that does not grow with the text, such as a switch, beside the label at every text size. */
  hasSmallControl?: boolean;
  children: ReactNode;
}

/** A form row for a `RowGroup`: the label at the start, the control at the end, any error below. */
export function FieldRow({ label, hint, error, hasSmallControl, children }: Props) {
  const isStacked = useIsLargeText() && !hasSmallControl;
  return (
    <View style={[styles.container, Boolean(error) && styles.containerWithError]}>
      <Row gap="sm" wrap={isStacked} style={[styles.row, isStacked && styles.stackedRow]}>
        <View style={isStacked ? styles.stackedLabel : styles.label}>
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
  stackedRow: { rowGap: 0, paddingVertical: spacing.sm },
  stackedLabel: { width: '100%' },
  label: { flex: 1, minWidth: 56, paddingVertical: spacing.sm },
});
