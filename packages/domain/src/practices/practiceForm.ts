import * as z from 'zod';
import {
  createMilesInput,
  createOptionalInput,
  createTextInput,
  createWholeNumberInput,
  emailInput,
  penceInput,
} from '../core/inputFields';
import { formatPenceAsDecimal } from '../core/money';
import { TEXT_LIMITS } from '../records/fields';
import { MAX_ONE_WAY_MILES, MAX_PAYMENT_TERMS_DAYS, type Practice } from '../records/practice';

export const practiceFormSchema = z.object({
  name: createTextInput(TEXT_LIMITS.name).min(1, 'Enter the practice’s name'),
  address: createTextInput(TEXT_LIMITS.address),
  contactEmail: createOptionalInput(emailInput),
  hourlyRatePence: createOptionalInput(penceInput),
  sessionRatePence: createOptionalInput(penceInput),
  oneWayMiles: createOptionalInput(createMilesInput(MAX_ONE_WAY_MILES)).transform(miles => miles ?? 0),
  paymentTermsDays: createOptionalInput(createWholeNumberInput(0, MAX_PAYMENT_TERMS_DAYS)),
  billingAddress: createTextInput(TEXT_LIMITS.address),
  purchaseOrderReference: createTextInput(TEXT_LIMITS.reference),
  practiceCode: createTextInput(TEXT_LIMITS.reference).toUpperCase(),
  pensionable: z.boolean(),
});

type PracticeFormValues = z.input<typeof practiceFormSchema>;
export type PracticeDetails = z.output<typeof practiceFormSchema>;

function formatOptionalPence(amountPence: number | null = null): string {
  return amountPence === null ? '' : formatPenceAsDecimal(amountPence);
}

/** Returns blank values without `practice`. */
export function createPracticeFormValues(practice?: Practice): PracticeFormValues {
  return {
    name: practice?.name ?? '',
    address: practice?.address ?? '',
    contactEmail: practice?.contactEmail ?? '',
    hourlyRatePence: formatOptionalPence(practice?.hourlyRatePence),
    sessionRatePence: formatOptionalPence(practice?.sessionRatePence),
    oneWayMiles: practice?.oneWayMiles ? String(practice.oneWayMiles) : '',
    paymentTermsDays: String(practice?.paymentTermsDays ?? ''),
    billingAddress: practice?.billingAddress ?? '',
    purchaseOrderReference: practice?.purchaseOrderReference ?? '',
    practiceCode: practice?.practiceCode ?? '',
    pensionable: practice?.pensionable ?? false,
  };
}
