import { acceptChanges, type Action } from '../actions/action';
import type { Profile } from '../records/profile';

/** The fields that the profile forms edit. */
export type ProfileUpdate = Partial<
  Pick<
    Profile,
    | 'name'
    | 'regNumber'
    | 'address'
    | 'payee'
    | 'sortCode'
    | 'accountNumber'
    | 'invoicePrefix'
    | 'nextInvoiceNumber'
    | 'mileagePence'
  >
>;

/** Saved shifts and invoices hold their own copies of these values, so no other record changes. */
export const updateProfile: Action<ProfileUpdate> = (data, update) =>
  acceptChanges({ profile: { ...data.profile, ...update } });
