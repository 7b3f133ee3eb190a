import { parseTime } from '@locumfolio/domain';
import { fonts, sizes } from '@locumfolio/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BaseInput } from './BaseInput';
import type { TimeInputProps } from './dateTimeProps';
import { ValueFrame } from './ValueFrame';

/** A text field, because `<input type="time">` follows the browser's locale and may not use the 24-hour clock. */
export function TimeInput({ label, value, onChange }: TimeInputProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string) {
    setDraft(text);
    onChange(parseTime(text) ?? text);
  }

  function handleBlur() {
    setIsFocused(false);
    setDraft(null);
  }

  const isDraftCurrent = draft !== null && (parseTime(draft) ?? draft) === value;
  return (
    <ValueFrame isFocused={isFocused}>
      <BaseInput
        aria-label={label}
        inputMode="numeric"
        placeholder="09:00"
        selectTextOnFocus
        value={isDraftCurrent ? draft : value}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
      />
    </ValueFrame>
  );
}

const styles = StyleSheet.create({
  input: { width: 50, height: sizes.touchTarget, textAlign: 'center', fontFamily: fonts.semiBold },
});
