import { radii, shadows, spacing } from '@locumfolio/theme';
import { Children, Fragment, isValidElement, memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `inverse` is the dark summary card; use the `…Inverse` text colours on it. */
  variant?: 'surface' | 'inverse';
  onPress?: () => void;
}

export function Card({ variant = 'surface', onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

export const Divider = memo(function Divider() {
  return <View style={useStyles().divider} />;
});

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.group]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list. Consecutive segments look like one `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  surface: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border, boxShadow: shadows.card },
  inverse: { backgroundColor: palette.surfaceInverse },
  group: { borderRadius: radii.card, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: palette.border },
  segment: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
