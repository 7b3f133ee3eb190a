import type { Practice } from '../records/practice';
import type { Profile } from '../records/profile';

export interface MissingInvoiceDetail {
  field: 'name' | 'address' | 'payee' | 'sortCode' | 'accountNumber' | 'practiceAddress';
  /** The form that holds the field. */
  form: 'profile' | 'bank' | 'practice';
  /** Names the field within a sentence: `your sort code`. */
  label: string;
  practiceId?: string;
}

export function getBillingAddress(practice: Practice): string {
  return practice.billingAddress.trim() === '' ? practice.address : practice.billingAddress;
}

/** Lists the details that a UK invoice must show and that are still blank. */
export function listMissingInvoiceDetails(
  profile: Profile,
  practices: readonly Practice[] = [],
): MissingInvoiceDetail[] {
  const details: (MissingInvoiceDetail & { value: string })[] = [
    { field: 'name', form: 'profile', label: 'your name', value: profile.name },
    { field: 'address', form: 'profile', label: 'your address', value: profile.address },
    { field: 'payee', form: 'bank', label: 'your payee name', value: profile.payee },
    { field: 'sortCode', form: 'bank', label: 'your sort code', value: profile.sortCode },
    { field: 'accountNumber', form: 'bank', label: 'your account number', value: profile.accountNumber },
  ];
  for (const practice of practices) {
    const label = `the address of ${practice.name}`;
    details.push({
      field: 'practiceAddress',
      form: 'practice',
      label,
      practiceId: practice.id,
      value: getBillingAddress(practice),
    });
  }
  return details.filter(({ value }) => value.trim() === '').map(({ value, ...detail }) => detail);
}

export function describeMissingInvoiceDetails(details: readonly MissingInvoiceDetail[]): string {
  const labels = details.map(detail => detail.label);
  const list = [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ');
  return `An invoice needs ${list}.`;
}
