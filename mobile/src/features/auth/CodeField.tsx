import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@locumfolio/domain';
import { radii } from '@locumfolio/theme';
import { range } from 'es-toolkit';
import { useState, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { BaseInput, createStyles, FieldError, Row, Stack, Text } from '../../ui';

const LABEL = 'Six-digit code';

interface Props {
  ref: Ref<TextInput>;
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One text input laid over a cell per digit, so that autofill, paste and screen readers meet an ordinary field. */
export function CodeField({ ref, value, error, onChange, onSubmit }: Props) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : null;

  return (
    <Stack gap="xs">
      <Text variant="captionStrong">{LABEL}</Text>
      <View>
        <Row gap="sm" aria-hidden>
          {range(SIGN_IN_CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[styles.cell, Boolean(error) && styles.invalidCell, index === focusedIndex && styles.focusedCell]}
            >
              <Text variant="heading">{value[index]}</Text>
            </View>
          ))}
        </Row>
        {/* No maxLength: it would truncate pasted text before its digits are extracted. */}
        <BaseInput
          ref={ref}
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoCorrect={false}
          autoFocus
          // Hiding the caret on Android also hides its Paste menu.
          caretHidden={Platform.OS === 'web'}
          onChangeText={text => onChange(extractSignInCode(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createStyles(palette => ({
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.tile,
    borderColor: palette.borderField,
    backgroundColor: palette.surface,
  },
  invalidCell: { borderColor: palette.danger },
  focusedCell: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  // Invisible but still tappable: iOS sends no touches to a view whose opacity is below 0.01.
  input: Platform.OS === 'web' ? { width: '100%', color: 'transparent' } : { opacity: 0.015 },
}));
