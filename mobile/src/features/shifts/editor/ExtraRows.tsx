import { formatPence, MAX_EXTRAS_PER_SHIFT, parsePence, type ShiftExtraFormValues } from '@locumfolio/domain';
import { sizes, spacing } from '@locumfolio/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Icon, ListRow, PressableRow, Text } from '../../../ui';
import { EXTRA_KIND_LABELS } from '../shiftLabels';
import { ExtraSheet } from './ExtraSheet';

interface Props {
  extras: ShiftExtraFormValues[];
  onChange: (extras: ShiftExtraFormValues[]) => void;
}

export function ExtraRows({ extras, onChange }: Props) {
  // The index after the last extra stands for a new one.
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function replaceExtra(index: number, ...replacements: ShiftExtraFormValues[]) {
    onChange([...extras.slice(0, index), ...replacements, ...extras.slice(index + 1)]);
    setOpenIndex(null);
  }

  return (
    <>
      {extras.map((extra, index) => (
        <Fragment key={index}>
          <ListRow
            title={extra.description}
            subtitle={EXTRA_KIND_LABELS[extra.kind]}
            value={formatPence(parsePence(extra.amountPence) ?? 0)}
            onPress={() => setOpenIndex(index)}
          />
          <Divider />
        </Fragment>
      ))}
      <PressableRow
        aria-label="Add an extra"
        disabled={extras.length >= MAX_EXTRAS_PER_SHIFT}
        onPress={() => setOpenIndex(extras.length)}
        style={styles.addRow}
      >
        <Text variant="caption" color="textSecondary" style={styles.addLabel}>
          <Text variant="bodyStrong" color="primary">
            Add an extra
          </Text>
          {' visit, report, parking'}
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </PressableRow>
      {openIndex !== null && (
        <ExtraSheet
          extra={extras[openIndex]}
          onSave={extra => replaceExtra(openIndex, extra)}
          onRemove={() => replaceExtra(openIndex)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  addLabel: { flex: 1, lineHeight: 21 },
});
