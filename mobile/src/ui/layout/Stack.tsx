import { spacing } from '@locumfolio/theme';
import { mapValues } from 'es-toolkit';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space in its parent. */
  fill?: boolean;
}

/** Lays out its children vertically. */
export function Stack({ gap = 'md', align, justify, fill, style, ...viewProps }: Props) {
  return (
    <View
      style={[
        gap !== 'none' && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Lays out its children horizontally. */
export function Row({ align = 'center', wrap, style, ...stackProps }: Props & { wrap?: boolean }) {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...stackProps} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, size => ({ rowGap: size, columnGap: size })));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});
const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
