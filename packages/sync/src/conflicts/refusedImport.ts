import { acceptChanges, type AccountData, type Action, type Expense } from '@locumfolio/domain';

/** Lists the imported expenses that the server refused because the account no longer has Pro. */
export function listRefusedImports(data: AccountData, flaggedIds: ReadonlySet<string>): Expense[] {
  if (data.profile.entitlement === 'pro') return [];
  return [...flaggedIds].flatMap(id => data.expenses.get(id) ?? []).filter(expense => expense.source === 'statement');
}

/** Turns refused imports into manual expenses. They keep `importHash`, so a later import still skips them. */
export const keepImportsAsManual: Action<{ flaggedIds: ReadonlySet<string> }> = (data, { flaggedIds }) =>
  acceptChanges({ expenses: listRefusedImports(data, flaggedIds).map(expense => ({ ...expense, source: 'manual' })) });
