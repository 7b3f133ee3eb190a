import { sumBy } from 'es-toolkit';
import { findDirectionHint } from './keywords';
import { listBalanceChanges } from './runningBalance';
import type { SpendingSign } from './types';

export interface SignInference {
  spendingSign: SpendingSign;
  isCertain: boolean;
}

/** Each vote is the sign of spending that one row suggests, or 0. A sign needs two thirds of the votes cast. */
function findConsensus(votes: readonly number[]): SpendingSign | null {
  const castCount = votes.filter(Boolean).length;
  const margin = sumBy(votes, vote => vote);
  if (castCount === 0 || Math.abs(margin) * 3 < castCount) return null;
  return margin < 0 ? 'negative' : 'positive';
}

function listKeywordVotes(rows: readonly string[][], signs: readonly number[]): number[] {
  return rows.map((cells, index) => {
    const hint = findDirectionHint(cells);
    return hint ? (signs[index] ?? 0) * (hint === 'debit' ? 1 : -1) : 0;
  });
}

/**
 * Weighs three kinds of evidence: words such as "purchase", the sign that lowers the running balance, and the sign of
 * most rows. None is proof alone: a card's balance rises with spending, and a locum's account may be mostly income.
 */
export function inferSpendingSign(
  rows: readonly string[][],
  amountsPence: readonly (number | null)[],
  balanceColumn: number | null,
): SignInference {
  const signs = amountsPence.map(pence => Math.sign(pence ?? 0));
  const balanceChanges = balanceColumn === null ? [] : listBalanceChanges(rows, amountsPence, balanceColumn);
  const byKeywords = findConsensus(listKeywordVotes(rows, signs));
  const byBalance = findConsensus(balanceChanges.map((change, index) => -Math.sign(change ?? 0) * (signs[index] ?? 0)));
  const byMajority = findConsensus(signs);

  const spendingSign = byKeywords ?? byBalance ?? byMajority ?? 'negative';
  const evidence = [byKeywords, byBalance, byMajority].filter(sign => sign !== null);
  const supportCount = evidence.filter(sign => sign === spendingSign).length;
  // Negative spending is the convention, so one uncontested kind of evidence is enough for it.
  const isConventional = spendingSign === 'negative' && supportCount === 1 && evidence.length === 1;
  return { spendingSign, isCertain: supportCount >= 2 || isConventional };
}
