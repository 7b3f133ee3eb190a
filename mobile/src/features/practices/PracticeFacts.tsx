import {
  calculatePracticeStatistics,
  DEFAULT_PAYMENT_TERMS_DAYS,
  formatAddressLine,
  formatCount,
  formatPence,
  formatTaxYear,
  getTaxYear,
  type Practice,
} from '@locumfolio/domain';
import { spacing } from '@locumfolio/theme';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useRecords, useToday } from '../../store';
import { Card, Row, Stack, Text, useIsLargeText } from '../../ui';

function Statistic({ label, value }: { label: string; value: string | null }) {
  const isLargeText = useIsLargeText();
  return (
    <Stack gap="none" accessible style={[styles.statistic, isLargeText && styles.fullWidthStatistic]}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant={value ? 'subheading' : 'body'} color={value ? 'text' : 'textSecondary'}>
        {value ?? 'Not known yet'}
      </Text>
    </Stack>
  );
}

export function PracticeStatisticsCard({ practiceId }: { practiceId: string }) {
  const today = useToday();
  const shifts = useRecords(data => data.shifts);
  const invoices = useRecords(data => data.invoices);
  const { earnedPence, taxYearEarnedPence, effectiveHourlyRatePence, usualDaysToPay } = useMemo(
    () => calculatePracticeStatistics({ shifts, invoices }, practiceId, today),
    [shifts, invoices, practiceId, today],
  );
  return (
    <Card style={styles.statistics}>
      <Statistic label={`Earned ${formatTaxYear(getTaxYear(today))}`} value={formatPence(taxYearEarnedPence)} />
      <Statistic label="Earned in all" value={formatPence(earnedPence)} />
      <Statistic
        label="Effective rate"
        value={effectiveHourlyRatePence === null ? null : `${formatPence(effectiveHourlyRatePence)}/h`}
      />
      <Statistic label="Usually pays in" value={usualDaysToPay === null ? null : formatCount(usualDaysToPay, 'day')} />
    </Card>
  );
}

export function PracticeTermsCard({ practice }: { practice: Practice }) {
  const isPensionEnabled = useRecords(data => data.profile.pensionEnabled);
  const terms = [
    { label: 'Hourly rate', value: practice.hourlyRatePence !== null && formatPence(practice.hourlyRatePence) },
    { label: 'Session rate', value: practice.sessionRatePence !== null && formatPence(practice.sessionRatePence) },
    { label: 'Distance', value: practice.oneWayMiles > 0 && `${formatCount(practice.oneWayMiles, 'mile')} each way` },
    { label: 'Payment terms', value: formatCount(practice.paymentTermsDays ?? DEFAULT_PAYMENT_TERMS_DAYS, 'day') },
    { label: 'E-mail', value: practice.contactEmail },
    { label: 'Billing address', value: formatAddressLine(practice.billingAddress) },
    { label: 'Purchase order', value: practice.purchaseOrderReference },
    { label: 'NHS pension', value: isPensionEnabled && (practice.pensionable ? 'Pensioned' : 'Not pensioned') },
    { label: 'Practice code', value: isPensionEnabled && practice.practiceCode },
  ];
  return (
    <Card>
      {terms
        .filter(term => term.value)
        .map(({ label, value }) => (
          <Row key={label} accessible wrap gap="xs" justify="space-between">
            <Text color="textSecondary">{label}</Text>
            <Text selectable variant="bodyStrong" style={styles.termValue}>
              {value}
            </Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  statistic: { flexGrow: 1, flexBasis: '45%' },
  fullWidthStatistic: { flexBasis: '100%' },
  termValue: { maxWidth: '100%' },
});
