import { radii, shadows, sizes, spacing } from '@locumfolio/theme';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme';

interface Props {
  onClose: () => void;
  placement?: 'center' | 'bottom';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim that closes it when pressed. */
export function DialogFrame({ onClose, placement = 'center', style, children }: Props) {
  const styles = useStyles();
  const isCentered = placement === 'center';
  const paddingBottom = spacing.xl + useSafeAreaInsets().bottom;
  return (
    <View style={[styles.scrim, isCentered ? [styles.centeredScrim, { paddingBottom }] : styles.bottomScrim]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.panel, !isCentered && styles.bottomPanel, style]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: palette.scrim },
  centeredScrim: { justifyContent: 'center', padding: spacing.xl },
  bottomScrim: { justifyContent: 'flex-end', paddingTop: spacing.xxl },
  panel: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '100%',
    borderRadius: radii.card + 4,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  bottomPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
