import type { ChangeSet } from '@locumfolio/domain';
import { createTestAccount, createTestExpense, createTestShift, TEST_TODAY } from '@locumfolio/domain/testing';
import { createSummaryHtml } from './createSummaryHtml';

function createSummaryText(records: ChangeSet): string {
  const html = createSummaryHtml(createTestAccount(records), { start: '2026-04-06', end: '2027-04-05' }, TEST_TODAY);
  return html.replace(/(<[^>]+>)+/g, ' ');
}

describe('createSummaryHtml', () => {
  it('shows a loss as a negative Kept', () => {
    const text = createSummaryText({
      shifts: [createTestShift({ payPence: 100_000 })],
      expenses: [createTestExpense({ amountPence: 120_000 })],
    });

    expect(text).toContain('Earned £1,000.00 Spent £1,200.00 Kept −£200.00');
  });

  it('labels the partial month that ends a tax year', () => {
    expect(createSummaryText({ shifts: [createTestShift({ date: '2027-04-05' })] })).toContain(
      '1–5 April 2027 £400.00',
    );
  });

  it('says how much of Earned is still to be worked', () => {
    expect(createSummaryText({ shifts: [createTestShift({ date: '2027-02-01' })] })).toContain(
      'Earned includes £400.00 for shifts that are still to be worked.',
    );
  });

  it('leaves out tables that have no rows', () => {
    expect(createSummaryText({ shifts: [createTestShift()] })).not.toContain('By category');
  });
});
