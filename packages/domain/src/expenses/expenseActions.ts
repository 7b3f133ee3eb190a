import { acceptChanges, createRecordFields, rejectAction, type Action } from '../actions/action';
import type { Expense } from '../records/expense';
import type { ExpenseFields } from './expenseForm';

/** Creates an expense, or replaces the fields of the one with `expenseId`. */
export const saveExpense: Action<ExpenseFields & { expenseId?: string }, Expense> = (
  data,
  { expenseId, ...fields },
  context,
) => {
  const baseExpense = expenseId
    ? data.expenses.get(expenseId)
    : { ...createRecordFields(data, context), source: 'manual' as const, importHash: null };
  if (!baseExpense) return rejectAction('This expense has been deleted on another device.');
  const expense = { ...baseExpense, ...fields };
  return acceptChanges({ expenses: [expense] }, expense);
};

/** Deletes one expense, or all those of an import to undo it. Its value is the input of `restoreExpenses`. */
export const deleteExpenses: Action<{ expenseIds: readonly string[] }, Expense[]> = (data, { expenseIds }) => {
  const expenses = expenseIds.flatMap(id => data.expenses.get(id) ?? []);
  return acceptChanges({ expenses: expenses.map(expense => ({ ...expense, deleted: true })) }, expenses);
};

export const restoreExpenses: Action<readonly Expense[]> = (data, expenses) => ({
  ...acceptChanges({ expenses: expenses.filter(expense => !data.expenses.has(expense.id)) }),
  isRestoration: true,
});
