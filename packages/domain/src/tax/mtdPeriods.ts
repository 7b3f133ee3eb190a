import { getTaxYearRange, type DateRange, type IsoDate } from '../core/dates';
import type { AccountData } from '../records/accountData';
import { calculateCashBasisFigures, type CashBasisFigures } from './cashBasis';

export const FIRST_MTD_TAX_YEAR = 2026;

export interface MtdPeriod {
  /** Every period starts on 6 April, because Making Tax Digital updates are cumulative. */
  range: DateRange;
  dueDate: IsoDate;
  figures: CashBasisFigures;
}

/** Returns the four quarterly updates, or none for a year before Making Tax Digital began. */
export function listMtdPeriods(data: AccountData, taxYear: number, today: IsoDate): MtdPeriod[] {
  if (taxYear < FIRST_MTD_TAX_YEAR) return [];
  const { start } = getTaxYearRange(taxYear);
  const nextYear = taxYear + 1;
  return [
    { end: `${taxYear}-07-05`, dueDate: `${taxYear}-08-07` },
    { end: `${taxYear}-10-05`, dueDate: `${taxYear}-11-07` },
    { end: `${nextYear}-01-05`, dueDate: `${nextYear}-02-07` },
    { end: `${nextYear}-04-05`, dueDate: `${nextYear}-05-07` },
  ].map(({ end, dueDate }) => ({
    range: { start, end },
    dueDate,
    figures: calculateCashBasisFigures(data, taxYear, today, end),
  }));
}
