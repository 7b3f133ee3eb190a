import type { ExpenseCategory } from '../records/expense';

/** Where each figure goes on the full (SA103F) and short (SA103S) self-employment pages, by its MTD field. */
export const TAX_BOXES = {
  turnover: { label: 'Money received', fullBox: 15, shortBox: 9 },
  carVanTravelExpenses: { label: 'Car and travel', fullBox: 20, shortBox: 12 },
  professionalFees: { label: 'Professional fees', fullBox: 28, shortBox: 16 },
  otherExpenses: { label: 'Other expenses', fullBox: 30, shortBox: 19 },
} as const;

export type TaxField = keyof typeof TAX_BOXES;

export const EXPENSE_TAX_FIELDS = ['carVanTravelExpenses', 'professionalFees', 'otherExpenses'] as const;
export const TAX_FIELDS = ['turnover', ...EXPENSE_TAX_FIELDS] as const;

export const TAX_FIELD_BY_CATEGORY: Record<ExpenseCategory, TaxField> = {
  travel: 'carVanTravelExpenses',
  indemnity: 'professionalFees',
  registration: 'otherExpenses',
  training: 'otherExpenses',
  equipment: 'otherExpenses',
  other: 'otherExpenses',
};

export function formatTaxBoxes(field: TaxField): string {
  return `Box ${TAX_BOXES[field].fullBox} · short form ${TAX_BOXES[field].shortBox}`;
}
