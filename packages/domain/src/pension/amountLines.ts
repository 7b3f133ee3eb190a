import { getAmountToPayPence, type FormB, type FormBTotals } from './formB';

/** One line of a calculation, as both a screen and a PDF show it. A deduction is negative. */
export interface AmountLine {
  label: string;
  detail?: string;
  amountPence: number;
  isTotal?: boolean;
}

/** Returns no line for an amount of zero. */
export function listOptionalLine(label: string, amountPence: number): AmountLine[] {
  return amountPence === 0 ? [] : [{ label, amountPence }];
}

export function listFormBLines(formB: FormB): AmountLine[] {
  return [
    { label: 'Pensionable pay', amountPence: formB.pensionablePayPence, isTotal: true },
    { label: `Your contribution at ${formB.employeeRatePercent}%`, amountPence: formB.employeeContributionPence },
    ...listOptionalLine('Additional contributions', formB.additionalContributionsPence),
    { label: 'Employer contributions', amountPence: formB.employerContributionPence },
    { label: 'Amount to pay', amountPence: getAmountToPayPence(formB), isTotal: true },
  ];
}

export function listPensionPaidLines(totals: FormBTotals): AmountLine[] {
  return [
    { label: 'Your contributions', amountPence: totals.employeeContributionPence },
    ...listOptionalLine('Additional contributions', totals.additionalContributionsPence),
    { label: 'Employer contributions', amountPence: totals.employerContributionPence },
    { label: 'Total pension paid', amountPence: totals.totalPence, isTotal: true },
  ];
}
