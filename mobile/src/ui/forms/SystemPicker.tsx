import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Text } from '../Text';
import { usePalette } from '../theme';
import { Touchable } from '../Touchable';
import { ValueFrame } from './ValueFrame';

const MONDAY = 1;

interface Props {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  valueText: string;
  onChange: (value: Date) => void;
}

/** iOS has an inline control that opens its own picker; Android opens a dialog from a button. */
export function SystemPicker({ mode, label, value, valueText, onChange }: Props) {
  const palette = usePalette();
  const pickerProps = { mode, value, onValueChange: (_event: unknown, pickedValue: Date) => onChange(pickedValue) };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale="en-GB"
        accentColor={palette.primary}
      />
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true, firstDayOfWeek: MONDAY })}
    >
      <ValueFrame>
        <Text variant="bodyStrong">{valueText}</Text>
      </ValueFrame>
    </Touchable>
  );
}
