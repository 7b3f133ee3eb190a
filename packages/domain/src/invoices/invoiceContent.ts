import { sumBy } from 'es-toolkit';
import { createInvoicePension } from '../pension/contributions';
import type { Invoice, InvoiceLine } from '../records/invoice';
import type { Practice } from '../records/practice';
import type { Profile } from '../records/profile';
import type { Shift } from '../records/shift';
import { compareShifts } from '../shifts/indexes';
import { createInvoiceLines } from './invoiceLines';
import { getBillingAddress } from './missingDetails';

export interface InvoiceWork {
  practice: Practice;
  shifts: readonly Shift[];
  /** Overrides the practice's default. Has no effect while the profile's `pensionEnabled` is false. */
  pensionable?: boolean;
}

export type InvoiceContent = Pick<
  Invoice,
  'practiceId' | 'shiftIds' | 'subtotalPence' | 'mileageTotalPence' | 'expensesTotalPence' | 'totalPence' | 'snapshot'
>;

function sumLines(lines: readonly InvoiceLine[], kinds: readonly InvoiceLine['kind'][]): number {
  return sumBy(lines, line => (kinds.includes(line.kind) ? line.amountPence : 0));
}

/** Returns the snapshot and totals of an invoice for `work`. It validates nothing, so previews use it too. */
export function createInvoiceContent(profile: Profile, work: InvoiceWork): InvoiceContent {
  const { practice, pensionable = practice.pensionable } = work;
  const shifts = [...work.shifts].sort(compareShifts);
  const lines = shifts.flatMap(createInvoiceLines);
  const feePence = sumLines(lines, ['work', 'extraFee']);
  const isPensioned = profile.pensionEnabled && pensionable && feePence > 0;
  const pension = isPensioned ? createInvoicePension({ profile, practice, feePence }) : null;
  return {
    practiceId: practice.id,
    shiftIds: shifts.map(shift => shift.id),
    subtotalPence: feePence + sumLines(lines, ['cancellationFee']),
    mileageTotalPence: sumLines(lines, ['mileage']),
    expensesTotalPence: sumLines(lines, ['expense']),
    totalPence: sumBy(lines, line => line.amountPence) + (pension?.employerContributionPence ?? 0),
    snapshot: {
      issuer: { name: profile.name, regNumber: profile.regNumber, address: profile.address, email: profile.email },
      practice: {
        name: practice.name,
        address: getBillingAddress(practice),
        purchaseOrderReference: practice.purchaseOrderReference,
      },
      bank: { payee: profile.payee, sortCode: profile.sortCode, accountNumber: profile.accountNumber },
      lines,
      pension,
    },
  };
}

/** Returns 0 for an invoice that is not pensioned. */
export function getEmployerContributionPence({ snapshot }: Pick<Invoice, 'snapshot'>): number {
  return snapshot.pension?.employerContributionPence ?? 0;
}

export function sumInvoiceContents(contents: readonly InvoiceContent[]) {
  return {
    shiftCount: sumBy(contents, content => content.shiftIds.length),
    employerContributionPence: sumBy(contents, getEmployerContributionPence),
    totalPence: sumBy(contents, content => content.totalPence),
  };
}
