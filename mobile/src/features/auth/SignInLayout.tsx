import { spacing } from '@locumfolio/theme';
import { useIsFocused } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation';
import { Button, createStyles, Stack, useIsWide } from '../../ui';
import { KeyboardScrollView } from '../../ui/layout/keyboard';
import { BackgroundRings } from './BackgroundRings';
import { BrandPanel } from './BrandPanel';

/** Keeps the button below the focused field above the keyboard too. */
const SUBMIT_BUTTON_CLEARANCE = 72;
const SHEET_RADIUS = 28;

interface Props {
  /** False shrinks the phone's brand panel to its name, which leaves room for the keyboard. */
  hasIntroduction: boolean;
  children: ReactNode;
}

/** The brand panel beside the form in the wide layout, and above it on phones. */
export function SignInLayout({ hasIntroduction, children }: Props) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();

  return (
    <View role="main" style={[styles.page, !isWide && { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <BackgroundRings />
      <KeyboardScrollView
        footerHeight={SUBMIT_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <BrandPanel hasIntroduction={hasIntroduction || isWide} />
        <View
          style={[
            styles.sheet,
            isWide ? styles.wideSheet : styles.phoneSheet,
            !hasIntroduction && styles.growingSheet,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Stack gap="sm" style={styles.form}>
            {children}
            <Button
              variant="text"
              size="small"
              icon={ShieldCheck}
              label="Privacy: no ads, no data sold"
              onPress={() => navigation.navigate('Privacy')}
            />
          </Stack>
        </View>
      </KeyboardScrollView>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.surfaceInverse },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  sheet: { alignItems: 'center', padding: spacing.xl, backgroundColor: palette.background },
  phoneSheet: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  wideSheet: { flex: 1, justifyContent: 'center' },
  growingSheet: { flexGrow: 1 },
  form: { width: '100%', maxWidth: 400 },
}));
