import { spacing } from '@locumfolio/theme';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space in its parent. */
  fill?: boolean;
}

/** Lays out its children vertically. */
export function Stack({ gap = 'md', align, justify, fill, style, ...viewProps }: Props) {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  return (
    <View
      style={[
        { rowGap: gapSize, columnGap: gapSize, alignItems: align, justifyContent: justify },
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

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
