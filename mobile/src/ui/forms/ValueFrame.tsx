import { radii, sizes, spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';

/** The tinted box around a date or a time. */
export function ValueFrame({ isFocused, children }: { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.frame, isFocused && styles.focusedFrame]}>{children}</View>;
}

const useStyles = createStyles(palette => ({
  frame: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: palette.surfaceMuted,
  },
  focusedFrame: { boxShadow: `0 0 0 2px ${palette.primary}` },
}));
