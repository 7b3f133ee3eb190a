import * as z from 'zod';
import {
  dateField,
  idField,
  monthField,
  nameField,
  ownedFields,
  penceField,
  percentField,
  referenceField,
  signedPenceField,
} from './fields';

export const formBRowSchema = z.strictObject({
  invoiceId: idField,
  invoiceNumber: referenceField,
  practiceCode: referenceField,
  practiceName: nameField,
  firstDateWorked: dateField,
  lastDateWorked: dateField,
  paidDate: dateField,
  /** True for a row that corrects an earlier submission. Its amounts are differences and may be negative. */
  isAdjustment: z.boolean(),
  pensionablePayPence: signedPenceField,
  employerContributionPence: signedPenceField,
});

/** The snapshot of one month's Form B as it was submitted. Its `id` is its `month`. */
export const pensionSubmissionSchema = z.strictObject({
  ...ownedFields,
  month: monthField,
  rows: z.array(formBRowSchema).max(500),
  employeeRatePercent: percentField,
  employeeContributionPence: signedPenceField,
  additionalContributionsPence: penceField,
  paymentReference: referenceField,
  submittedDate: dateField,
  paidDate: dateField.nullable(),
});

export type FormBRow = z.infer<typeof formBRowSchema>;
export type PensionSubmission = z.infer<typeof pensionSubmissionSchema>;
