import {
  getAmountToPayPence,
  getPensionYear,
  listFormBs,
  listFormBsPaidInTaxYear,
  listMtdPeriods,
  listTaxMileageShifts,
  TAX_FIELDS,
  type AccountData,
  type FormB,
  type IsoDate,
  type MtdPeriod,
  type Shift,
} from '@locumfolio/domain';
import { createCsv } from '../csv';

/** One row for each cumulative period, with a column named after each field of HMRC's quarterly update. */
export function createMtdCsv(data: AccountData, taxYear: number, today: IsoDate): string {
  return createCsv<MtdPeriod>(
    [
      { header: 'periodStartDate', getCell: period => period.range.start },
      { header: 'periodEndDate', getCell: period => period.range.end },
      { header: 'dueDate', getCell: period => period.dueDate },
      ...TAX_FIELDS.map(field => ({
        header: field,
        getCell: (period: MtdPeriod) => ({ pence: period.figures.penceByField[field] }),
      })),
    ],
    listMtdPeriods(data, taxYear, today),
  );
}

/** One row for each journey behind the tax year's mileage allowance. */
export function createMileageLogCsv(data: AccountData, taxYear: number, today: IsoDate): string {
  const getPractice = (shift: Shift) => data.practices.get(shift.practiceId);
  return createCsv<Shift>(
    [
      { header: 'Date', getCell: shift => shift.date },
      { header: 'Practice', getCell: shift => getPractice(shift)?.name ?? null },
      { header: 'Address', getCell: shift => getPractice(shift)?.address.replaceAll('\n', ', ') ?? null },
      { header: 'Purpose', getCell: shift => `Locum shift from ${shift.start} to ${shift.end}` },
      { header: 'Round-trip miles', getCell: shift => shift.roundTripMiles },
      { header: 'Billed to the practice (£)', getCell: shift => ({ pence: shift.mileagePence }) },
    ],
    listTaxMileageShifts(data, taxYear, today),
  );
}

/** One row for each Form B whose month ends in `taxYear` or whose money was paid over in it. */
export function createPensionSummaryCsv(data: AccountData, taxYear: number): string {
  const paidFormBs = new Set(listFormBsPaidInTaxYear(data, taxYear));
  return createCsv<FormB>(
    [
      { header: 'Form B month', getCell: formB => formB.month },
      { header: 'Pensionable pay (£)', getCell: formB => ({ pence: formB.pensionablePayPence }) },
      { header: 'Tier (%)', getCell: formB => formB.employeeRatePercent },
      { header: 'Employee contribution (£)', getCell: formB => ({ pence: formB.employeeContributionPence }) },
      { header: 'Additional contributions (£)', getCell: formB => ({ pence: formB.additionalContributionsPence }) },
      { header: 'Employer contributions (£)', getCell: formB => ({ pence: formB.employerContributionPence }) },
      { header: 'Total (£)', getCell: formB => ({ pence: getAmountToPayPence(formB) }) },
      { header: 'Reference', getCell: formB => formB.paymentReference },
      { header: 'Date submitted', getCell: formB => formB.submittedDate },
      { header: 'Date paid', getCell: formB => formB.paidDate },
      {
        header: 'Paid in this tax year (£)',
        getCell: formB => ({ pence: paidFormBs.has(formB) ? getAmountToPayPence(formB) : 0 }),
      },
    ],
    listFormBs(data).filter(formB => getPensionYear(formB.month) === taxYear || paidFormBs.has(formB)),
  );
}
