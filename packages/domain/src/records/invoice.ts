import * as z from 'zod';
import {
  addressField,
  dateField,
  descriptionField,
  emailField,
  externalIdField,
  idField,
  nameField,
  ownedFields,
  penceField,
  percentField,
  referenceField,
} from './fields';
import { NATIONS } from './profile';

export const MAX_SHIFTS_PER_INVOICE = 300;

export const invoiceLineSchema = z.strictObject({
  shiftId: idField,
  date: dateField,
  kind: z.enum(['work', 'extraFee', 'cancellationFee', 'mileage', 'expense']),
  description: descriptionField,
  amountPence: penceField,
});

export const invoicePensionSchema = z.strictObject({
  nation: z.enum(NATIONS),
  membershipNumber: referenceField,
  practiceCode: referenceField,
  /** The sum of the `work` and `extraFee` lines. */
  feePence: penceField,
  pensionablePercent: percentField,
  pensionablePayPence: penceField,
  employerRatePercent: percentField,
  /** Part of the invoice's total. 0 in Scotland and Northern Ireland, where the practice does not pay it. */
  employerContributionPence: penceField,
});

/** Everything that the PDF prints apart from the number, dates and totals. Immutable once saved. */
const invoiceSnapshotSchema = z.strictObject({
  issuer: z.strictObject({ name: nameField, regNumber: referenceField, address: addressField, email: emailField }),
  practice: z.strictObject({ name: nameField, address: addressField, purchaseOrderReference: referenceField }),
  bank: z.strictObject({ payee: nameField, sortCode: referenceField, accountNumber: referenceField }),
  lines: z.array(invoiceLineSchema).min(1),
  pension: invoicePensionSchema.nullable(),
});

export const paymentSchema = z.strictObject({
  id: idField,
  date: dateField,
  amountPence: penceField,
  deleted: z.boolean(),
  /** Identifies the bank statement credit that this payment was recorded from. */
  importHash: externalIdField.nullable(),
});

export const invoiceSchema = z.strictObject({
  ...ownedFields,
  practiceId: idField,
  number: referenceField.min(1),
  issueDate: dateField,
  dueDate: dateField,
  shiftIds: z.array(idField).min(1).max(MAX_SHIFTS_PER_INVOICE),
  /** The sum of the `work`, `extraFee` and `cancellationFee` lines. */
  subtotalPence: penceField,
  mileageTotalPence: penceField,
  expensesTotalPence: penceField,
  /** The three sums above, plus any employer pension contribution. */
  totalPence: penceField,
  snapshot: invoiceSnapshotSchema,
  status: z.enum(['draft', 'sent', 'paid', 'void']),
  payments: z.array(paymentSchema).max(200),
  /** The date on which the payments reached the total. */
  paidDate: dateField.nullable(),
  sentDate: dateField.nullable(),
  /** True once the PDF has left the app, so the practice may hold a copy. */
  shared: z.boolean(),
  lastChasedDate: dateField.nullable(),
  replacedByInvoiceId: idField.nullable(),
});

export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
export type InvoicePension = z.infer<typeof invoicePensionSchema>;
export type InvoiceStatus = Invoice['status'];
export type Payment = z.infer<typeof paymentSchema>;
