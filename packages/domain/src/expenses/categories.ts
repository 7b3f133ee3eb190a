import type { Expense, ExpenseCategory, TravelType } from '../records/expense';

export type ExpenseClassification = Pick<Expense, 'category' | 'travelType'>;

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  travel: 'Travel',
  indemnity: 'Indemnity',
  registration: 'Registration',
  equipment: 'Equipment',
  training: 'Training',
  other: 'Other',
};

export const TRAVEL_TYPE_LABELS: Record<TravelType, string> = {
  parking: 'Parking and tolls',
  fares: 'Fares',
  fuel: 'Fuel',
  runningCosts: 'Car running costs',
};

/** Returns the most specific label: the travel type's where there is one, otherwise the category's. */
export function formatClassification({ category, travelType }: ExpenseClassification): string {
  return travelType ? TRAVEL_TYPE_LABELS[travelType] : EXPENSE_CATEGORY_LABELS[category];
}

export function getExpenseTitle(expense: Expense): string {
  return expense.description || formatClassification(expense);
}
