import { darkPalette, radii, sizes, spacing, typography } from '@locumfolio/theme';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { FakeBilling } from '../billing.fake';

const PURCHASE_OUTCOMES = ['pro', 'free', 'cancelled', 'failed'] as const;

/**
 * Picks the billing fake's next outcome. Both dev entries render it after `<App>`. It appears only while the
 * paywall is open, and takes its own row under the app so that it covers nothing.
 */
export function FakeBillingControl({ billing }: { billing: FakeBilling }) {
  const { nextOutcome, listenerCount } = useStore(billing.store);
  if (listenerCount === 0) return null;

  return (
    <View role="region" aria-label="Fake store" style={styles.bar}>
      <Text style={styles.label}>Fake store</Text>
      <View role="radiogroup" aria-label="Next outcome" style={styles.options}>
        {PURCHASE_OUTCOMES.map(outcome => (
          <Pressable
            key={outcome}
            role="radio"
            aria-checked={outcome === nextOutcome}
            onPress={() => billing.store.setState({ nextOutcome: outcome })}
            style={[styles.option, outcome === nextOutcome && styles.selectedOption]}
          >
            <Text style={styles.optionText}>{outcome}</Text>
          </Pressable>
        ))}
      </View>
      <Pressable role="button" onPress={() => billing.expireSubscription()} style={styles.option}>
        <Text style={styles.optionText}>End Pro</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: darkPalette.background,
  },
  label: { ...typography.micro, color: darkPalette.textSecondary },
  options: { flexDirection: 'row' },
  option: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
  selectedOption: { backgroundColor: darkPalette.primaryContainer },
  optionText: { ...typography.captionStrong, color: darkPalette.primary },
});
