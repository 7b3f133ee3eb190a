import { typography, type TextVariant } from '@locumfolio/theme';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColorStyle, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({ variant = 'body', color = 'text', align, style, ...textProps }: Props) {
  // Large variants scale less, as the platforms' own title styles do.
  const maxFontSizeMultiplier = typography[variant].fontSize >= typography.heading.fontSize ? 1.4 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], useColorStyle(color), align && alignStyles[align], style]}
      {...textProps}
    />
  );
});

const styles = StyleSheet.create(typography);
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
