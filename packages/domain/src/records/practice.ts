import * as z from 'zod';
import { addressField, emailField, nameField, ownedFields, penceField, referenceField } from './fields';

export const MAX_ONE_WAY_MILES = 1000;
export const MAX_PAYMENT_TERMS_DAYS = 365;
export const PRACTICE_COLOR_COUNT = 8;

export const practiceSchema = z.strictObject({
  ...ownedFields,
  name: nameField.min(1),
  address: addressField,
  contactEmail: emailField.nullable(),
  hourlyRatePence: penceField.nullable(),
  sessionRatePence: penceField.nullable(),
  oneWayMiles: z.number().min(0).max(MAX_ONE_WAY_MILES),
  archived: z.boolean(),
  /** Index into the theme's practice colours, fixed at creation. */
  colorIndex: z
    .int()
    .min(0)
    .max(PRACTICE_COLOR_COUNT - 1),
  /** Null for the default of 30 days. */
  paymentTermsDays: z.int().min(0).max(MAX_PAYMENT_TERMS_DAYS).nullable(),
  /** Empty when invoices go to `address`. */
  billingAddress: addressField,
  purchaseOrderReference: referenceField,
  /** The NHS practice code that pension forms ask for. */
  practiceCode: referenceField,
  /** The default for new invoices while the profile's `pensionEnabled` is true. */
  pensionable: z.boolean(),
});

export type Practice = z.infer<typeof practiceSchema>;
