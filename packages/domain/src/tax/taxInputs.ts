import * as z from 'zod';
import { acceptChanges, type Action } from '../actions/action';
import { createOptionalInput, penceInput } from '../core/inputFields';
import { NATIONS, type Nation, type Profile } from '../records/profile';

export interface TaxInputs {
  nation: Nation;
  otherIncomePence: number;
  taxDeductedPence: number;
}

const optionalPenceInput = createOptionalInput(penceInput).transform(amountPence => amountPence ?? 0);

export const taxInputsSchema = z.object({
  nation: z.enum(NATIONS),
  otherIncomePence: optionalPenceInput,
  taxDeductedPence: optionalPenceInput,
});

export function getTaxInputs(profile: Profile, taxYear: number): TaxInputs {
  const { otherIncomePence = 0, taxDeductedPence = 0 } = profile.taxInputs.find(item => item.taxYear === taxYear) ?? {};
  return { nation: profile.nation, otherIncomePence, taxDeductedPence };
}

/** The amounts apply to `taxYear` only; `nation` applies to the whole account. */
export const saveTaxInputs: Action<TaxInputs & { taxYear: number }> = (data, { nation, ...yearInputs }) => {
  const otherYearInputs = data.profile.taxInputs.filter(item => item.taxYear !== yearInputs.taxYear);
  return acceptChanges({ profile: { ...data.profile, nation, taxInputs: [...otherYearInputs, yearInputs] } });
};
