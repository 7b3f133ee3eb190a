import { sizes, spacing } from '@locumfolio/theme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStyles, useIsWide } from '../theme';
import { useAndroidBack } from '../useAndroidBack';
import { BottomInsetContext, TopInsetContext, usePageGutter } from './contentContext';
import { DialogFrame } from './DialogFrame';
import { KeyboardFooter } from './keyboard';
import { ScrollContent } from './ScrollContent';
import { Row } from './Stack';

interface Props {
  title: string;
  /** `close` for forms, `back` for other screens, `none` when there is nowhere to return to. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces leaving the screen, to return to an earlier step of a flow. */
  onBack?: () => void;
  /** One `IconButton`. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a `List`, which scrolls itself. */
  scroll?: boolean;
  /** The dialog's width in the wide layout. */
  size?: 'regular' | 'large';
  children: ReactNode;
}

/** The frame of every stack screen: full screen on phones, a centred dialog in the wide layout. */
export function Page({
  title,
  leading = 'back',
  onBack,
  action,
  footer,
  scroll = true,
  size = 'regular',
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const gutter = usePageGutter();
  const safeAreaInsets = { top: use(TopInsetContext), bottom: useSafeAreaInsets().bottom };
  const insets = isWide ? { top: 0, bottom: 0 } : safeAreaInsets;
  const [footerHeight, setFooterHeight] = useState(0);
  useAndroidBack(useIsFocused() ? onBack : undefined);

  function closePage() {
    if (leading !== 'none') navigation.goBack();
  }

  const content = (
    <BottomInsetContext value={footer ? 0 : insets.bottom}>
      <Row gap="sm" style={[styles.header, { paddingHorizontal: gutter, paddingTop: insets.top + spacing.lg }]}>
        <View style={styles.headerSlot}>
          {leading !== 'none' && (
            <IconButton
              icon={leading === 'close' ? X : ChevronLeft}
              label={leading === 'close' ? 'Close' : 'Back'}
              onPress={onBack ?? closePage}
            />
          )}
        </View>
        <Text
          variant="subheading"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.headerSlot}>{action}</View>
      </Row>
      {scroll ? <ScrollContent footerHeight={footer ? footerHeight : 0}>{children}</ScrollContent> : children}
      {footer ? (
        <KeyboardFooter>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardFooter>
      ) : null}
    </BottomInsetContext>
  );

  if (!isWide)
    return (
      <View role="main" style={styles.page}>
        {content}
      </View>
    );
  return (
    <View role="dialog" aria-label={title} style={[styles.dialogLayer, leading === 'none' && styles.backdrop]}>
      <DialogFrame onClose={closePage} style={[size === 'large' && styles.largeDialog, !scroll && styles.listDialog]}>
        {content}
      </DialogFrame>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.background },
  dialogLayer: { flex: 1 },
  // A page that cannot be left has no screen beneath it.
  backdrop: { backgroundColor: palette.sidebar },
  largeDialog: { maxWidth: 820 },
  listDialog: { height: 820 },
  header: { paddingBottom: spacing.sm },
  headerSlot: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
