import { fonts, radii, sizes, spacing } from '@locumfolio/theme';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { createStyles } from '../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { FieldRow, type FieldLabelProps } from './FieldRow';

export interface TextFieldProps
  extends FieldLabelProps, Omit<BaseInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  prefix?: string;
  suffix?: string;
  /** `row` is a short value at the end of a `RowGroup` row; `stacked` has its label above. */
  layout?: 'stacked' | 'row';
}

const ROW_FRAME_WIDTH = 124;

export function TextField({
  label,
  hint,
  error,
  onChange,
  onBlur,
  prefix,
  suffix,
  layout = 'stacked',
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const isRow = layout === 'row';

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  const frameStyle = isRow
    ? [styles.rowFrame, { width: ROW_FRAME_WIDTH * Math.min(fontScale, 1.4) }]
    : styles.stackedFrame;
  const focusStyle = error ? styles.focusedInvalidFrame : styles.focusedFrame;
  const input = (
    <View style={[styles.frame, frameStyle, Boolean(error) && styles.invalidFrame, isFocused && focusStyle]}>
      {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
      <BaseInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        selectTextOnFocus={isRow}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, isRow && styles.rowInput, inputProps.multiline && styles.multilineInput, style]}
        {...inputProps}
      />
      {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
    </View>
  );

  if (isRow)
    return (
      <FieldRow label={label} hint={hint} error={error}>
        {input}
      </FieldRow>
    );
  return (
    <Stack gap="xs">
      <Text variant="captionStrong">{label}</Text>
      {input}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(palette => ({
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderWidth: 1 },
  stackedFrame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderColor: palette.borderField,
    backgroundColor: palette.surface,
  },
  rowFrame: {
    minHeight: sizes.touchTarget,
    marginVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderColor: palette.surfaceMuted,
    backgroundColor: palette.surfaceMuted,
  },
  focusedFrame: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalidFrame: { borderColor: palette.danger },
  focusedInvalidFrame: { boxShadow: `0 0 0 1px ${palette.danger}` },
  input: { flex: 1, alignSelf: 'stretch' },
  rowInput: { textAlign: 'right', fontFamily: fonts.semiBold },
  multilineInput: { minHeight: 92, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
}));
