import { radii, shadows, sizes, spacing } from '@locumfolio/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../Icon';
import { TAB_BAR_HEIGHT } from '../layout/contentContext';
import { useKeyboardHeight } from '../layout/keyboard';
import { Text } from '../Text';
import { createStyles, useIsWide } from '../theme';
import { Touchable } from '../Touchable';
import { useFeedbackStore } from './feedbackStore';
import { TopLayer } from './TopLayer';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export function ToastHost() {
  const styles = useStyles();
  const services = useServices();
  const store = useFeedbackStore();
  const toast = useStore(store, state => state.toast);
  // The tab bar's height also clears a page's footer, which moves up with the keyboard and with a dialog's margin.
  const clearance = TAB_BAR_HEIGHT + spacing.xl + (useIsWide() ? spacing.xl : 0);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + clearance;
  const tone = toast?.tone ?? 'success';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (tone !== 'neutral') services.playHaptic(tone === 'danger' ? 'error' : 'success');
    const durationMs = toast.action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [services, store, toast, tone]);

  function runToastAction() {
    store.setState({ toast: null });
    toast?.action?.onPress();
  }

  return (
    <TopLayer>
      <View role="status" style={[styles.container, { paddingBottom }]}>
        {toast && (
          <View style={styles.toast}>
            {tone === 'success' && <Icon icon={CircleCheck} color="accent" />}
            {tone === 'danger' && <Icon icon={CircleAlert} color="dangerInverse" />}
            <Text color="textInverse" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={runToastAction} style={styles.action}>
                <Text variant="bodyStrong" color="accent">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </TopLayer>
  );
}

const useStyles = createStyles(palette => ({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.overlayInverse,
    backgroundColor: palette.surfaceInverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
