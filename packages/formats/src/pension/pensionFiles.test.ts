import { findFormB } from '@locumfolio/domain';
import { TEST_TODAY } from '@locumfolio/domain/testing';
import { addPensionedInvoice, createPensionAccount, submitTestFormB } from '@locumfolio/domain/testing/pension';
import { createFormAHtml } from './createFormAHtml';
import { createFormBHtml } from './createFormBHtml';
import { createMileageLogCsv, createMtdCsv, createPensionSummaryCsv } from './createTaxCsv';
import { createTaxYearSummaryHtml } from './createTaxYearSummaryHtml';

const shiftFields = { claimMileage: true, claimTaxMileage: true, mileagePence: 2_000, paidDate: '2027-01-08' };
const { data: openData, invoice } = addPensionedInvoice(createPensionAccount(), shiftFields);
const data = submitTestFormB(openData, '2027-01', TEST_TODAY);

const extractText = (html: string | null) => html?.replace(/(<[^>]*>)+/g, '|');
const splitLines = (csv: string) => csv.trim().split('\r\n');

describe('Form A worksheet', () => {
  it.each([
    'Membership number|12345678',
    'Practice code|B86001',
    'Date paid|8 Jan 2027',
    'Fee, without mileage or expenses|£1,000.00',
    'Pensionable pay, 90% of the fee|£900.00',
    'Employer contribution at 14.38%|£129.42',
    'To be submitted by 15 March 2027',
  ])('prints %s', expectedText => {
    expect(extractText(createFormAHtml(data, data.invoices.get(invoice.id)!))).toContain(expectedText);
  });

  it('does not exist for an invoice that is not pensioned', () => {
    const unpensioned = addPensionedInvoice(createPensionAccount({ pensionEnabled: false }), {});
    expect(createFormAHtml(unpensioned.data, unpensioned.invoice)).toBeNull();
  });
});

describe('Form B worksheet', () => {
  it.each([
    'B86001|Fernhollow Surgery|INV-0001|04/01/2027|04/01/2027|08/01/2027|£900.00|£129.42',
    'Your contribution at 12.5%|£112.50',
    'Amount to pay|£241.92',
    'due by 7 February 2027',
    'Payment reference: 12345678LOCJAN27',
  ])('prints %s', expectedText => {
    expect(extractText(createFormBHtml(openData.profile, findFormB(openData, '2027-01')!))).toContain(expectedText);
  });
});

describe('tax-year summary', () => {
  it.each([
    'Money received|15|9|£1,149.42',
    'Car and travel|20|12|£11.00',
    'Profit|£1,138.42',
    'Total pension paid|£241.92',
  ])('prints %s', expectedText => {
    expect(extractText(createTaxYearSummaryHtml(data, 2026, TEST_TODAY))).toContain(expectedText);
  });
});

describe('CSV files', () => {
  it('writes a column for each MTD field and a row for each cumulative period', () => {
    expect(splitLines(createMtdCsv(data, 2026, TEST_TODAY))).toEqual([
      'periodStartDate,periodEndDate,dueDate,turnover,carVanTravelExpenses,professionalFees,otherExpenses',
      '2026-04-06,2026-07-05,2026-08-07,0.00,0.00,0.00,0.00',
      '2026-04-06,2026-10-05,2026-11-07,0.00,0.00,0.00,0.00',
      '2026-04-06,2027-01-05,2027-02-07,0.00,11.00,0.00,0.00',
      '2026-04-06,2027-04-05,2027-05-07,1149.42,11.00,0.00,0.00',
    ]);
  });

  it('logs each claimed journey', () => {
    expect(splitLines(createMileageLogCsv(data, 2026, TEST_TODAY)).slice(1)).toEqual([
      '2027-01-04,Fernhollow Surgery,"1 Fern Lane, Otley LS21 1AA",Locum shift from 09:00 to 13:00,20,20.00',
    ]);
  });

  it('lists each Form B with both shares apart', () => {
    expect(splitLines(createPensionSummaryCsv(data, 2026)).slice(1)).toEqual([
      '2027-01,900.00,12.5,112.50,0.00,129.42,241.92,REF,2027-01-10,2027-01-10,241.92',
    ]);
  });
});
