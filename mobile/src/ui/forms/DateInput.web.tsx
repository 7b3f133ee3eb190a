import { dateInput, formatDate, MAX_DATE, MIN_DATE } from '@locumfolio/domain';
import { fonts, spacing } from '@locumfolio/theme';
import { useState, type CSSProperties } from 'react';
import { Text } from '../Text';
import { usePalette } from '../theme';
import type { DateInputProps } from './dateTimeProps';
import { ValueFrame } from './ValueFrame';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  padding: `0 ${spacing.sm}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.semiBold,
  fontSize: 16,
  cursor: 'pointer',
};

/** Shows the date in words, and the browser's own editable field while it has focus. */
export function DateInput({ label, value, onChange }: DateInputProps) {
  const palette = usePalette();
  // Holds partly typed dates, such as the year 0002, which must not reach `onChange`.
  const [draft, setDraft] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string) {
    const isValid = dateInput.safeParse(text).success;
    setDraft(isValid ? null : text);
    if (isValid) onChange(text);
  }

  function handleBlur() {
    setIsFocused(false);
    setDraft(null);
  }

  return (
    <ValueFrame isFocused={isFocused}>
      <Text variant="bodyStrong" align="center" aria-hidden style={{ minWidth: 124, opacity: isFocused ? 0 : 1 }}>
        {formatDate(value, 'weekdayDayMonthYear')}
      </Text>
      <input
        type="date"
        aria-label={label}
        min={MIN_DATE}
        max={MAX_DATE}
        value={draft ?? value}
        onChange={event => handleChange(event.target.value)}
        onClick={event => event.currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={{ ...INPUT_STYLE, color: palette.text, opacity: isFocused ? 1 : 0 }}
      />
    </ValueFrame>
  );
}
