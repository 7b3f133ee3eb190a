import * as z from 'zod';
import {
  addressField,
  emailField,
  nameField,
  ownedFields,
  penceField,
  referenceField,
  syncedFields,
  TEXT_LIMITS,
} from './fields';

export const NATIONS = ['england', 'wales', 'scotland', 'northernIreland'] as const;
export const PENSION_TIER_PERCENTS = [5.2, 6.5, 8.3, 9.8, 10.7, 12.5] as const;
export const MAX_INVOICE_NUMBER = 99_999_999;
export const MAX_MILEAGE_RATE_PENCE = 1000;

/** The document `users/{uid}`. Its `id` is the uid. */
export const profileSchema = z.strictObject({
  ...syncedFields,
  email: emailField,
  /** Empty until profile setup is complete. */
  name: nameField,
  regNumber: referenceField,
  address: addressField,
  payee: nameField,
  /** Six digits without separators, or empty. */
  sortCode: z.string().regex(/^(\d{6})?$/),
  accountNumber: z.string().regex(/^(\d{8})?$/),
  invoicePrefix: z.string().max(TEXT_LIMITS.invoicePrefix),
  nextInvoiceNumber: z.int().min(1).max(MAX_INVOICE_NUMBER),
  /** The rate billed to practices, in pence per mile. */
  mileagePence: z.int().min(0).max(MAX_MILEAGE_RATE_PENCE),
  currency: z.literal('GBP'),
  /** Written only by the server. */
  entitlement: z.enum(['free', 'pro']),
  createdAt: z.int().min(0),
  nation: z.enum(NATIONS),
  pensionEnabled: z.boolean(),
  pensionMembershipNumber: z.string().regex(/^(\d{8})?$/),
  pensionTierPercent: z.literal(PENSION_TIER_PERCENTS),
  /** Inputs to the tax estimate that other records cannot supply, at most one item per tax year. */
  taxInputs: z
    .array(z.strictObject({ taxYear: z.int(), otherIncomePence: penceField, taxDeductedPence: penceField }))
    .max(100),
});

export const PREFS_ID = 'notifications';

/** The document `users/{uid}/prefs/notifications`. */
export const prefsSchema = z.strictObject({
  ...ownedFields,
  shiftReminder: z.boolean(),
  overdueInvoice: z.boolean(),
  pensionDeadline: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
export type NotificationPrefs = z.infer<typeof prefsSchema>;
export type Entitlement = Profile['entitlement'];
export type Nation = Profile['nation'];

/** Returns the records that the server writes at an account's first sign-in, as revision 1. */
export function createInitialRecords(
  userId: string,
  email: string,
  now: number,
): { profile: Profile; prefs: NotificationPrefs } {
  const syncFields = { updatedAt: now, revision: 1, deleted: false };
  return {
    profile: {
      ...syncFields,
      id: userId,
      email,
      name: '',
      regNumber: '',
      address: '',
      payee: '',
      sortCode: '',
      accountNumber: '',
      invoicePrefix: 'INV-',
      nextInvoiceNumber: 1,
      mileagePence: 45,
      currency: 'GBP',
      entitlement: 'free',
      createdAt: now,
      nation: 'england',
      pensionEnabled: false,
      pensionMembershipNumber: '',
      pensionTierPercent: 12.5,
      taxInputs: [],
    },
    prefs: { ...syncFields, id: PREFS_ID, userId, shiftReminder: true, overdueInvoice: true, pensionDeadline: true },
  };
}
