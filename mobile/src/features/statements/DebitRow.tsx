import {
  formatClassification,
  formatDate,
  formatPence,
  getExpenseTitle,
  type ExpenseClassification,
  type ImportCandidate,
} from '@locumfolio/domain';
import { sizes, spacing } from '@locumfolio/theme';
import { compact } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { CheckboxMark, Icon, PressableRow, Row, Stack, Text } from '../../ui';

interface Props {
  debit: ImportCandidate;
  classification: ExpenseClassification;
  isChecked: boolean;
  onCheckedChange: (isChecked: boolean) => void;
  onChooseCategory: () => void;
}

export function DebitRow({ debit, classification, isChecked, onCheckedChange, onChooseCategory }: Props) {
  const description = debit.description || 'No description';
  const date = formatDate(debit.date);
  const amount = formatPence(debit.amountPence);
  const categoryLabel = formatClassification(classification);
  const warning = debit.matchingExpense && `May repeat your expense “${getExpenseTitle(debit.matchingExpense)}”`;

  return (
    <Row gap="none" align="stretch">
      <PressableRow
        role="checkbox"
        aria-checked={isChecked}
        aria-label={compact([description, date, amount, warning]).join(', ')}
        onPress={() => onCheckedChange(!isChecked)}
        style={styles.checkbox}
      >
        <CheckboxMark isChecked={isChecked} />
        <Stack fill gap="none">
          <Text variant="bodyStrong" numberOfLines={3}>
            {description}
          </Text>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
          {warning && (
            <Text variant="caption" color="warning" numberOfLines={3}>
              {warning}
            </Text>
          )}
        </Stack>
      </PressableRow>
      <PressableRow
        aria-label={`Category of ${description}, ${categoryLabel}`}
        onPress={onChooseCategory}
        style={styles.category}
      >
        <Text variant="bodyStrong">{amount}</Text>
        <Row gap="xs">
          <Text variant="captionStrong" color="primary" align="right" style={styles.categoryLabel}>
            {categoryLabel}
          </Text>
          <Icon icon={ChevronDown} color="primary" size={14} />
        </Row>
      </PressableRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  category: {
    maxWidth: '45%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  categoryLabel: { flexShrink: 1 },
});
