import { FREE_INVOICE_COUNT, FREE_SHIFTS_PER_MONTH, hasPro, type PlanLimit } from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { StyleSheet } from 'react-native';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useServices } from '../../services/ServicesContext';
import { useRecords } from '../../store';
import { Button, Card, Notice, Page, Stack, Text } from '../../ui';
import { PlanBenefits } from './PlanBenefits';
import { UpgradeNotice } from './UpgradeNotice';
import { useUpgrade } from './useUpgrade';

interface Headline {
  overline: string;
  title: string;
  message: string;
}

const LIMIT_HEADLINES = new Map<PlanLimit | undefined, Headline>([
  [
    'shiftsPerMonth',
    {
      overline: 'Free plan limit',
      title: `That’s more than ${FREE_SHIFTS_PER_MONTH} shifts in one month`,
      message: 'Nothing you’ve entered is lost. It saves as soon as you’re on Pro.',
    },
  ],
  [
    'invoices',
    {
      overline: 'Free plan limit',
      title: `That’s more than your ${FREE_INVOICE_COUNT} free invoices`,
      message: 'Nothing you’ve chosen is lost. It saves as soon as you’re on Pro.',
    },
  ],
  [
    'statementImport',
    {
      overline: 'Pro feature',
      title: 'Statement import is part of Pro',
      message: 'Add a month of expenses at once, without typing them in.',
    },
  ],
]);

const FREE_HEADLINE: Headline = {
  overline: 'You’re on the free plan',
  title: 'Room for a full diary',
  message: 'Log every shift and invoice every practice, however busy the month.',
};

const PRO_HEADLINE: Headline = {
  overline: 'Your plan',
  title: 'You’re on Pro',
  message: 'It covers this account on your phone and on the web.',
};

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const isPro = useRecords(hasPro);
  const { requestUpgrade, pendingRequest, result } = useUpgrade();
  const headline = isPro ? PRO_HEADLINE : (LIMIT_HEADLINES.get(route.params?.limit) ?? FREE_HEADLINE);

  const upgradeControls = (
    <>
      {result && <UpgradeNotice result={result} />}
      {billing.isPurchaseAvailable && result?.outcome !== 'pro' && (
        <Button
          label="Upgrade to Pro"
          disabled={pendingRequest === 'restore'}
          onPress={() => requestUpgrade('purchase')}
        />
      )}
      <Button
        label="Restore purchase"
        variant={billing.isPurchaseAvailable ? 'text' : 'secondary'}
        size="small"
        disabled={pendingRequest === 'purchase'}
        onPress={() => requestUpgrade('restore')}
      />
    </>
  );

  return (
    <Page
      title="Locumfolio Pro"
      leading="close"
      footer={isPro ? <Button label="Done" onPress={() => navigation.goBack()} /> : upgradeControls}
    >
      <Card variant="inverse" style={styles.headline}>
        <Stack gap="sm">
          <Text variant="overline" color="accent">
            {headline.overline}
          </Text>
          <Text variant="title" color="textInverse" role="heading">
            {headline.title}
          </Text>
          <Text color="textInverseSecondary">{headline.message}</Text>
        </Stack>
      </Card>
      {!isPro && !billing.isPurchaseAvailable && (
        <Notice
          tone="info"
          title="Purchases are unavailable"
          message="Pro can’t be bought in the app yet. If your account already has it, choose Restore purchase."
        />
      )}
      <PlanBenefits />
    </Page>
  );
}

const styles = StyleSheet.create({
  headline: { padding: spacing.xl },
});
