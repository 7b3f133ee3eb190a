import * as z from 'zod';
import { createTextInput, createWholeNumberInput } from '../core/inputFields';
import { allocateInvoiceNumber, formatInvoiceNumber } from '../invoices/invoiceNumbers';
import type { AccountData } from '../records/accountData';
import { TEXT_LIMITS } from '../records/fields';
import { MAX_INVOICE_NUMBER, MAX_MILEAGE_RATE_PENCE, type Profile } from '../records/profile';

export const personalDetailsFormSchema = z.object({
  name: createTextInput(TEXT_LIMITS.name).min(1, 'Enter your name'),
  regNumber: createTextInput(TEXT_LIMITS.reference),
  address: createTextInput(TEXT_LIMITS.address),
});

const invoiceNumberingSchema = z.object({
  // The number is also the payment reference, and these are the characters that UK banks accept in one.
  invoicePrefix: createTextInput(TEXT_LIMITS.invoicePrefix).regex(
    /^[A-Za-z\d ./&-]*$/,
    'Use only letters, numbers, spaces and - / . &',
  ),
  nextInvoiceNumber: createWholeNumberInput(1, MAX_INVOICE_NUMBER),
});

export const invoiceSettingsFormSchema = invoiceNumberingSchema.extend({
  mileagePence: z
    .string()
    .transform(text => text.replace(/p\s*$/i, ''))
    .pipe(createWholeNumberInput(0, MAX_MILEAGE_RATE_PENCE)),
});

export const profileSetupFormSchema = personalDetailsFormSchema.extend(invoiceSettingsFormSchema.shape);

export type PersonalDetailsFormValues = z.input<typeof personalDetailsFormSchema>;
export type InvoiceSettingsFormValues = z.input<typeof invoiceSettingsFormSchema>;

export function createPersonalDetailsFormValues({ name, regNumber, address }: Profile): PersonalDetailsFormValues {
  return { name, regNumber, address };
}

export function createInvoiceSettingsFormValues(profile: Profile): InvoiceSettingsFormValues {
  return {
    invoicePrefix: profile.invoicePrefix,
    nextInvoiceNumber: String(profile.nextInvoiceNumber),
    mileagePence: String(profile.mileagePence),
  };
}

/** Says which number the next invoice would get with the typed values. Returns null while they are not valid. */
export function describeNextInvoiceNumber(
  invoices: AccountData['invoices'],
  values: z.input<typeof invoiceNumberingSchema>,
): string | null {
  const numbering = invoiceNumberingSchema.safeParse(values).data;
  if (!numbering) return null;
  const typedNumber = formatInvoiceNumber(numbering.invoicePrefix, numbering.nextInvoiceNumber);
  const { number } = allocateInvoiceNumber(numbering, invoices.values());
  return number === typedNumber
    ? `Your next invoice will be ${number}.`
    : `${typedNumber} is already used, so your next invoice will be ${number}.`;
}
