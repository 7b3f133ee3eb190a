import { memoizeByReference } from '../core/memoizeByReference';
import type { AccountData } from '../records/accountData';

/** The records that the pension forms depend on. */
export type PensionRecords = Pick<AccountData, 'profile' | 'practices' | 'invoices' | 'pensionSubmissions'>;

const combineRecords = memoizeByReference((invoices: PensionRecords['invoices']) =>
  memoizeByReference((pensionSubmissions: PensionRecords['pensionSubmissions']) =>
    memoizeByReference((practices: PensionRecords['practices']) =>
      memoizeByReference((profile: PensionRecords['profile']) => ({
        profile,
        practices,
        invoices,
        pensionSubmissions,
      })),
    ),
  ),
);

/** Caches `computeValue` until one of the `PensionRecords` changes, so that editing a shift or an expense reuses it. */
export function memoizeByPensionRecords<Value extends object>(
  computeValue: (data: PensionRecords) => Value,
): (data: PensionRecords) => Value {
  const getValue = memoizeByReference(computeValue);
  return data => getValue(combineRecords(data.invoices)(data.pensionSubmissions)(data.practices)(data.profile));
}
