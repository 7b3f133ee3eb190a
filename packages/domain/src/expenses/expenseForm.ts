import * as z from 'zod';
import type { IsoDate } from '../core/dates';
import { createTextInput, dateInput, positivePenceInput } from '../core/inputFields';
import { formatPenceAsDecimal } from '../core/money';
import { EXPENSE_CATEGORIES, TRAVEL_TYPES, type Expense } from '../records/expense';
import { TEXT_LIMITS } from '../records/fields';

export const expenseFormSchema = z
  .object({
    date: dateInput,
    amount: positivePenceInput,
    category: z.enum(EXPENSE_CATEGORIES),
    travelType: z.enum(TRAVEL_TYPES).nullable(),
    description: createTextInput(TEXT_LIMITS.description),
    receiptPath: z.string().nullable(),
  })
  .refine(form => form.category !== 'travel' || form.travelType !== null, {
    path: ['travelType'],
    // By default an invalid amount would hide this error until the next save.
    when: () => true,
    error: 'Choose the kind of travel, which decides how it counts for tax',
  })
  .transform(({ amount, travelType, ...fields }) => ({
    ...fields,
    amountPence: amount,
    travelType: fields.category === 'travel' ? travelType : null,
  }));

export type ExpenseFormValues = z.input<typeof expenseFormSchema>;
export type ExpenseFields = z.output<typeof expenseFormSchema>;

export function createExpenseFormValues(expense: Expense | undefined, today: IsoDate): ExpenseFormValues {
  if (!expense) {
    return { date: today, amount: '', category: 'other', travelType: null, description: '', receiptPath: null };
  }
  const { date, amountPence, category, travelType, description, receiptPath } = expense;
  return { date, amount: formatPenceAsDecimal(amountPence), category, travelType, description, receiptPath };
}
