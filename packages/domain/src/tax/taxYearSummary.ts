import { sumBy } from 'es-toolkit';
import { getTaxYear, type IsoDate } from '../core/dates';
import { getEmployerContributionPence } from '../invoices/invoiceContent';
import { sumFormBs, type FormBTotals } from '../pension/formB';
import type { AccountData } from '../records/accountData';
import { calculateCashBasisFigures, listFormBsPaidInTaxYear, type CashBasisFigures } from './cashBasis';
import { calculateClass4NationalInsurance, calculateIncomeTax, type BandedCharge, type IncomeTax } from './incomeTax';
import { getTaxInputs, type TaxInputs } from './taxInputs';
import { getMileageTable } from './taxRates';

export interface TaxYearSummary extends CashBasisFigures, TaxInputs {
  taxYear: number;
  /** The part of the money received that is employer contributions, on the invoices settled in the year. */
  employerContributionsReceivedPence: number;
  pensionPaid: FormBTotals;
  incomeTax: IncomeTax;
  class4: BandedCharge;
  /** The estimate: income tax and Class 4 less the tax already deducted, and never below zero. */
  setAsidePence: number;
  /** The deadline for both the return and the balancing payment. */
  paymentDueDate: IsoDate;
  /** Differs from `taxYear` when any rate comes from another year's table. */
  ratesTaxYear: number;
}

function sumEmployerContributionsReceived(data: AccountData, taxYear: number): number {
  const settledInvoices = [...data.invoices.values()].filter(
    ({ paidDate }) => paidDate && getTaxYear(paidDate) === taxYear,
  );
  return sumBy(settledInvoices, getEmployerContributionPence);
}

export function calculateTaxYearSummary(data: AccountData, taxYear: number, today: IsoDate): TaxYearSummary {
  const figures = calculateCashBasisFigures(data, taxYear, today);
  const inputs = getTaxInputs(data.profile, taxYear);
  const pensionPaid = sumFormBs(listFormBsPaidInTaxYear(data, taxYear));

  const profitPence = Math.max(0, figures.profitPence);
  // Pension paid reduces taxable income but not the profit that Class 4 is charged on.
  const incomePence = Math.max(0, profitPence + inputs.otherIncomePence - pensionPaid.totalPence);
  const incomeTax = calculateIncomeTax({ taxYear, nation: inputs.nation, incomePence });
  const class4 = calculateClass4NationalInsurance({ taxYear, profitPence });
  const ratesTaxYears = [incomeTax, class4, getMileageTable(taxYear)].map(({ ratesTaxYear }) => ratesTaxYear);

  return {
    ...figures,
    ...inputs,
    taxYear,
    employerContributionsReceivedPence: sumEmployerContributionsReceived(data, taxYear),
    pensionPaid,
    incomeTax,
    class4,
    setAsidePence: Math.max(0, incomeTax.totalPence + class4.totalPence - inputs.taxDeductedPence),
    paymentDueDate: `${taxYear + 2}-01-31`,
    ratesTaxYear: ratesTaxYears.find(year => year !== taxYear) ?? taxYear,
  };
}
