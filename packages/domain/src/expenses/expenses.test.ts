import fc from 'fast-check';
import { runAction } from '../actions/runAction';
import { getMonthRange } from '../core/dates';
import type { AccountData } from '../records/accountData';
import {
  applyAction,
  createTestAccount,
  createTestContext,
  createTestExpense,
  createTestProfile,
  TEST_TODAY,
} from '../testing';
import { deleteExpenses, restoreExpenses, saveExpense } from './expenseActions';
import { createExpenseFormValues, expenseFormSchema, type ExpenseFormValues } from './expenseForm';
import { listExpensesInRange, searchExpenses } from './expenseList';
import type { StatementTransaction } from './importHash';
import { getMerchantKey } from './merchants';
import { createDebitReviewer, importExpenses } from './statementImport';

const PARKING_DEBIT = { date: '2027-01-04', amountPence: 450, description: 'LARCHGATE PARKING ON 03 JAN' };

function createFormValues(overrides: Partial<ExpenseFormValues> = {}): ExpenseFormValues {
  return { ...createExpenseFormValues(undefined, TEST_TODAY), amount: '4.80', ...overrides };
}

function importDebits(data: AccountData, debits: StatementTransaction[]) {
  return applyAction(importExpenses, data, { rows: createDebitReviewer(data.expenses)(debits) });
}

describe('the expense form', () => {
  it('rejects an amount of zero', () => {
    expect(expenseFormSchema.safeParse(createFormValues({ amount: '0' })).error?.issues).toMatchObject([
      { path: ['amount'] },
    ]);
  });

  it('requires a travel type for travel', () => {
    const { error } = expenseFormSchema.safeParse(createFormValues({ category: 'travel' }));
    expect(error?.issues).toMatchObject([{ path: ['travelType'] }]);
  });

  it('reports a missing travel type together with a missing amount', () => {
    expect(
      expenseFormSchema.safeParse(createFormValues({ category: 'travel', amount: '' })).error?.issues,
    ).toHaveLength(2);
  });

  it('drops the travel type of another category', () => {
    expect(
      expenseFormSchema.parse(createFormValues({ category: 'training', travelType: 'fuel' })).travelType,
    ).toBeNull();
  });
});

describe('saving and deleting', () => {
  const fields = expenseFormSchema.parse(createFormValues({ amount: '£1,250.5' }));

  it('creates a manual expense', () => {
    const { data } = applyAction(saveExpense, createTestAccount(), fields);
    expect([...data.expenses.values()]).toMatchObject([{ amountPence: 125_050, source: 'manual' }]);
  });

  it('refuses to edit an expense that no longer exists', () => {
    expect(runAction(saveExpense, createTestAccount(), { ...fields, expenseId: 'gone' }, createTestContext()).ok).toBe(
      false,
    );
  });

  it('restores a deleted imported expense after Pro has lapsed', () => {
    const expense = createTestExpense({ source: 'statement', importHash: 'hash' });
    const data = createTestAccount({ profile: createTestProfile({ entitlement: 'free' }), expenses: [expense] });
    const deletion = applyAction(deleteExpenses, data, { expenseIds: [expense.id] });
    expect(applyAction(restoreExpenses, deletion.data, deletion.value).data.expenses.get(expense.id)).toEqual(expense);
  });
});

describe('the expense list', () => {
  const parking = createTestExpense({
    date: '2027-01-02',
    category: 'travel',
    travelType: 'parking',
    description: 'Larchgate',
  });
  const indemnity = createTestExpense({ date: '2027-01-08', amountPence: 125_000, description: 'Tarnwick' });

  it('puts the newest first', () => {
    const { expenses } = createTestAccount({ expenses: [parking, indemnity] });
    expect(listExpensesInRange(expenses, getMonthRange('2027-01'))).toEqual([indemnity, parking]);
  });

  it.each([
    ['larch', parking],
    ['parking', parking],
    ['£1,250', indemnity],
  ])('finds an expense by %s', (query, expectedExpense) => {
    expect(searchExpenses([parking, indemnity], query)).toEqual([expectedExpense]);
  });
});

describe('importing a statement', () => {
  it('keeps two identical charges on one day', () => {
    expect(importDebits(createTestAccount(), [PARKING_DEBIT, PARKING_DEBIT]).data.expenses.size).toBe(2);
  });

  it('gives a debit the same id on every device', () => {
    const importOnNewDevice = () => importDebits(createTestAccount(), [PARKING_DEBIT]).value.importedIds;
    expect(importOnNewDevice()).toEqual(importOnNewDevice());
  });

  it('recognises a debit whose accent a spreadsheet has damaged', () => {
    const { data } = importDebits(createTestAccount(), [{ ...PARKING_DEBIT, description: 'Café Brindille' }]);
    expect(createDebitReviewer(data.expenses)([{ ...PARKING_DEBIT, description: 'Caf\uFFFD Brindille' }])).toEqual([]);
  });

  it('recognises a debit whose expense has been edited', () => {
    const { data, value } = importDebits(createTestAccount(), [PARKING_DEBIT]);
    const edit = applyAction(saveExpense, data, {
      ...expenseFormSchema.parse(createFormValues()),
      expenseId: value.importedIds[0],
    });
    expect(createDebitReviewer(edit.data.expenses)([PARKING_DEBIT])).toEqual([]);
  });

  it('counts a row that another device imported during the review as a duplicate', () => {
    const rows = createDebitReviewer(new Map())([PARKING_DEBIT]);
    const { data } = importDebits(createTestAccount(), [PARKING_DEBIT]);
    expect(applyAction(importExpenses, data, { rows }).value).toEqual({ importedIds: [], duplicateCount: 1 });
  });

  it('can be repeated after it is undone', () => {
    const { data, value } = importDebits(createTestAccount(), [PARKING_DEBIT]);
    const undo = applyAction(deleteExpenses, data, { expenseIds: value.importedIds });
    expect(importDebits(undo.data, [PARKING_DEBIT]).value.importedIds).toEqual(value.importedIds);
  });

  it('suggests the category last saved for the merchant', () => {
    const { expenses } = createTestAccount({
      expenses: [
        createTestExpense({
          description: 'Larchgate Parking',
          category: 'travel',
          travelType: 'parking',
          updatedAt: 2,
        }),
        createTestExpense({ description: 'Larchgate Parking', updatedAt: 1 }),
      ],
    });
    expect(createDebitReviewer(expenses)([PARKING_DEBIT])).toMatchObject([
      { category: 'travel', travelType: 'parking' },
    ]);
  });

  it('flags a debit with the date and amount of a manual expense', () => {
    const expense = createTestExpense({ date: PARKING_DEBIT.date, amountPence: PARKING_DEBIT.amountPence });
    const { expenses } = createTestAccount({ expenses: [expense] });
    expect(createDebitReviewer(expenses)([PARKING_DEBIT])).toMatchObject([{ matchingExpense: expense }]);
  });

  it('imports each debit once when a longer statement overlaps an earlier one', () => {
    const debitArbitrary = fc.record({
      date: fc.constantFrom('2027-01-04', '2027-01-05'),
      amountPence: fc.constantFrom(450, 2840),
      description: fc.constantFrom('Parking', 'Rail'),
    });
    fc.assert(
      fc.property(fc.array(debitArbitrary), fc.array(debitArbitrary), (earlierDebits, laterDebits) => {
        const { data } = importDebits(createTestAccount(), earlierDebits);
        expect(importDebits(data, [...laterDebits, ...earlierDebits]).value.importedIds).toHaveLength(
          laterDebits.length,
        );
      }),
      { seed: 4 },
    );
  });
});

it.each(['Ossery Rail', 'CARD PAYMENT TO OSSERY RAIL,42.00 GBP , ON 11-11', '0000 26NOV26 C , OSSERY RAIL , LEEDS GB'])(
  'finds the merchant in %s',
  description => {
    expect(getMerchantKey(description)).toBe('ossery rail');
  },
);
