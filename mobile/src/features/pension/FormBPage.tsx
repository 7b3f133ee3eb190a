import {
  formatMonth,
  formatPence,
  formatTaxYear,
  getAmountToPayPence,
  getPensionYear,
  listFormBLines,
  type FormB,
} from '@locumfolio/domain';
import { createFormBFileName, createFormBHtml } from '@locumfolio/formats';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useRecords, useToday } from '../../store';
import { Button, Card, Columns, Page, Row, SectionHeader, Stack, Text } from '../../ui';
import { AmountLines } from './AmountLines';
import { describeFormB } from './describeFormB';
import { FormBNotices } from './FormBNotices';
import { FormBRows } from './FormBRows';
import { FormBStatusPill } from './FormBStatusPill';
import { useShareFile } from '../exports/useShareFile';

interface Props {
  formB: FormB;
  /** The button for the form's next step, if it has one. */
  nextStep?: ReactNode;
  menu?: ReactNode;
  /** The payment details. */
  children: ReactNode;
}

/** The parts of the screen that an open form and a submitted one share. */
export function FormBPage({ formB, nextStep, menu, children }: Props) {
  const profile = useRecords(data => data.profile);
  const today = useToday();
  const { sharePdf } = useShareFile();
  const pensionYearText = formatTaxYear(getPensionYear(formB.month));

  return (
    <Page
      title={`${formatMonth(formB.month, 'longMonth')} Form B`}
      action={menu}
      footer={
        <Columns>
          <Button
            label="Worksheet"
            accessibilityLabel="Share worksheet"
            icon={Share}
            variant="secondary"
            onPress={() => sharePdf(createFormBFileName(formB), createFormBHtml(profile, formB))}
          />
          {nextStep}
        </Columns>
      }
    >
      <Stack align="center" gap="xs">
        <Row>
          <FormBStatusPill formB={formB} />
        </Row>
        <Text variant="display">{formatPence(getAmountToPayPence(formB))}</Text>
        <Text color="textSecondary" align="center">
          {formatMonth(formB.month)} · {describeFormB(formB, today)}
        </Text>
      </Stack>
      <FormBNotices formB={formB} />
      <Card>
        <AmountLines lines={listFormBLines(formB)} />
        <Text variant="caption" color="textSecondary">
          Pensionable pay in {pensionYearText} to this month: {formatPence(formB.cumulativePensionablePayPence)}
        </Text>
      </Card>
      {children}
      <SectionHeader title="Invoices" />
      <FormBRows rows={formB.rows} />
    </Page>
  );
}
