import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { PressableRow } from '../PressableRow';
import { Text } from '../Text';
import { useIsLargeText } from '../theme';
import { FieldRow, type FieldLabelProps } from './FieldRow';

/** A form row that shows `valueText` and opens a picker of the caller's. */
function PickerRow({
  valueText,
  onPress,
  ...labelProps
}: FieldLabelProps & { valueText: string; onPress: () => void }) {
  const isLargeText = useIsLargeText();
  return (
    <PressableRow
      aria-label={`${labelProps.label}, ${valueText}`}
      accessibilityHint={labelProps.error ?? labelProps.hint}
      onPress={onPress}
    >
      <FieldRow {...labelProps}>
        <Text variant="bodyStrong" numberOfLines={2} style={isLargeText ? styles.stackedValue : styles.value}>
          {valueText}
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </FieldRow>
    </PressableRow>
  );
}

interface Props<Value> extends FieldLabelProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A form row that picks one of `options` in a sheet. */
export function SelectRow<Value>({ options, value, onChange, label, hint, error }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find(option => option.value === value)?.label ?? 'Choose';
  return (
    <>
      <PickerRow label={label} hint={hint} error={error} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, maxWidth: '50%', textAlign: 'right' },
  stackedValue: { flex: 1 },
});
