import {
  calculateTaxYearSummary,
  formatDate,
  formatTaxYear,
  getTaxYear,
  getTaxYearRange,
  listOptionalLine,
} from '@locumfolio/domain';
import { createFileName, createTaxYearSummaryHtml } from '@locumfolio/formats';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useAccountData, useToday } from '../../store';
import { Columns, IconButton, Notice, Page, PeriodStepper, Stack } from '../../ui';
import { SummaryCard } from '../pension/SummaryCard';
import { useShareFile } from '../exports/useShareFile';
import { EstimateSection } from './EstimateSection';
import { MtdSection } from './MtdSection';
import { PensionPaidSection } from './PensionPaidSection';
import { SelfAssessmentSection } from './SelfAssessmentSection';
import { TravelSection } from './TravelSection';

function parseTaxYear(text: string | undefined): number | null {
  return text && /^20\d\d$/.test(text) ? Number(text) : null;
}

export function TaxScreen({ route }: ScreenProps<'Tax'>) {
  const data = useAccountData();
  const today = useToday();
  const navigation = useAppNavigation();
  const { sharePdf } = useShareFile();
  const taxYear = parseTaxYear(route.params?.taxYear) ?? getTaxYear(today);
  const summary = useMemo(() => calculateTaxYearSummary(data, taxYear, today), [data, taxYear, today]);
  const { start, end } = getTaxYearRange(taxYear);
  const title = `Tax year ${formatTaxYear(taxYear)}`;
  const shareSummary = () => sharePdf(createFileName(title, 'pdf'), createTaxYearSummaryHtml(data, taxYear, today));

  return (
    <Page
      title="Tax"
      size="large"
      action={<IconButton icon={Share} label="Share tax-year summary" onPress={shareSummary} />}
    >
      <PeriodStepper
        title={title}
        subtitle={`${formatDate(start)} to ${formatDate(end)}`}
        unit="tax year"
        onStep={offset => navigation.setParams({ taxYear: String(taxYear + offset) })}
      />
      <SummaryCard
        label="Set aside for tax · estimate"
        amountPence={summary.setAsidePence}
        caption={`${today <= end ? 'So far. ' : ''}Due by ${formatDate(summary.paymentDueDate, 'longDayMonthYear')}`}
        figures={[
          { label: 'Income tax', amountPence: summary.incomeTax.totalPence },
          { label: 'Class 4', amountPence: summary.class4.totalPence },
          ...listOptionalLine('Already deducted', -summary.taxDeductedPence),
        ]}
      />
      {summary.ratesTaxYear !== taxYear && (
        <Notice
          tone="warning"
          message={`Some ${formatTaxYear(taxYear)} rates aren’t in the app, so ${formatTaxYear(summary.ratesTaxYear)} rates are used.`}
        />
      )}
      {summary.penceByField.turnover === 0 && (
        <Notice
          title="No money received in this tax year"
          message="Tax counts money on the day it arrives. Mark an invoice as paid and it appears here."
        />
      )}
      <Columns from="wide">
        <Stack>
          <SelfAssessmentSection summary={summary} />
          <TravelSection summary={summary} />
          <PensionPaidSection summary={summary} />
        </Stack>
        <Stack>
          <EstimateSection summary={summary} />
          <MtdSection taxYear={taxYear} />
        </Stack>
      </Columns>
    </Page>
  );
}
