import { fonts } from '@locumfolio/theme';
import { createContext, use, type ComponentType, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme';

/** The phone's bottom sheet follows the keyboard only for its own text input component. */
export const TextInputComponentContext = createContext<ComponentType<TextInputProps>>(TextInput);

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the app's type and colours, and no frame. */
export function BaseInput({ style, ...inputProps }: BaseInputProps) {
  const palette = usePalette();
  const Input = use(TextInputComponentContext);
  return (
    <Input
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.primary}
      // iOS colours its cursor from this. Android would draw an opaque highlight, so it keeps its theme's.
      selectionColor={Platform.OS === 'ios' ? palette.primary : undefined}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: palette.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // Safari on iOS zooms the page when a field's text is smaller than 16 px. The frame shows focus, not an outline.
  input: { minWidth: 0, padding: 0, fontFamily: fonts.regular, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
