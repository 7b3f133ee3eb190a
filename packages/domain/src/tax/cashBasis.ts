import { partition, sumBy } from 'es-toolkit';
import { getTaxYearRange, isDateInRange, type DateRange, type IsoDate } from '../core/dates';
import { listExpensesInRange } from '../expenses/expenseList';
import { sumSpentPence } from '../expenses/expenseList';
import { calculatePaidTotal } from '../invoices/receivedPayments';
import { listFormBs, type FormB } from '../pension/formB';
import type { AccountData } from '../records/accountData';
import type { Expense } from '../records/expense';
import { calculateMileageAllowancePence, listTaxMileageShifts, sumShiftMiles } from './mileageAllowance';
import { EXPENSE_TAX_FIELDS, TAX_FIELD_BY_CATEGORY, type TaxField } from './taxBoxes';

export interface CashBasisFigures {
  /** `carVanTravelExpenses` includes the mileage allowance. */
  penceByField: Record<TaxField, number>;
  expensesPence: number;
  /** Negative for a loss. */
  profitPence: number;
  businessMiles: number;
  mileageAllowancePence: number;
  /** Fuel and running costs left out because the mileage allowance covers them. */
  excludedCarCostsPence: number;
  /** Travel without a type, left out while the allowance is claimed because it could be fuel. Newest first. */
  excludedUnclassifiedTravel: Expense[];
  excludedUnclassifiedTravelPence: number;
}

/** Returns the forms whose money was paid over in `taxYear`, whichever month they are for. */
export function listFormBsPaidInTaxYear(data: AccountData, taxYear: number): FormB[] {
  const range = getTaxYearRange(taxYear);
  return listFormBs(data).filter(formB => formB.paidDate !== null && isDateInRange(formB.paidDate, range));
}

function isAllowedWithMileage({ category, travelType }: Expense): boolean {
  return category !== 'travel' || travelType === 'parking' || travelType === 'fares';
}

/** Returns the figures from the start of `taxYear` to `endDate`, which defaults to the end of that year. */
export function calculateCashBasisFigures(
  data: AccountData,
  taxYear: number,
  today: IsoDate,
  endDate = getTaxYearRange(taxYear).end,
): CashBasisFigures {
  const range: DateRange = { ...getTaxYearRange(taxYear), end: endDate };
  const mileageShifts = listTaxMileageShifts(data, taxYear, today);
  const businessMiles = sumShiftMiles(mileageShifts.filter(shift => shift.date <= endDate));
  const mileageAllowancePence = calculateMileageAllowancePence({ taxYear, annualBusinessMiles: businessMiles });

  // The choice between the allowance and actual costs holds for the whole year, whatever `endDate` is.
  const isAllowanceClaimed = mileageShifts.length > 0;
  const [allowedExpenses, excludedExpenses] = partition(
    listExpensesInRange(data.expenses, range),
    expense => !isAllowanceClaimed || isAllowedWithMileage(expense),
  );
  const [excludedUnclassifiedTravel, excludedCarCosts] = partition(
    excludedExpenses,
    expense => expense.travelType === null,
  );

  const penceByField = {
    turnover: calculatePaidTotal(data.invoices, range).totalPence,
    carVanTravelExpenses: mileageAllowancePence,
    professionalFees: 0,
    otherExpenses: 0,
  };
  for (const expense of allowedExpenses) penceByField[TAX_FIELD_BY_CATEGORY[expense.category]] += expense.amountPence;
  const expensesPence = sumBy(EXPENSE_TAX_FIELDS, field => penceByField[field]);

  return {
    penceByField,
    expensesPence,
    profitPence: penceByField.turnover - expensesPence,
    businessMiles,
    mileageAllowancePence,
    excludedCarCostsPence: sumSpentPence(excludedCarCosts),
    excludedUnclassifiedTravel,
    excludedUnclassifiedTravelPence: sumSpentPence(excludedUnclassifiedTravel),
  };
}
