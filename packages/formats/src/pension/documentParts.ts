import { formatPence, type AmountLine, type Profile } from '@locumfolio/domain';
import type { LabelledValue, TextGroup } from '../documents';

export const WORKSHEET_NOTICE =
  'This is a worksheet to copy from, not the official form. Check it against the current form before you submit.';

export function createIssuerGroup({
  name,
  regNumber,
  address,
}: Pick<Profile, 'name' | 'regNumber' | 'address'>): TextGroup {
  return { heading: name, lines: [address, regNumber && `Registration number ${regNumber}`] };
}

export function convertAmountLines(lines: readonly AmountLine[]): LabelledValue[] {
  return lines.map(line => ({
    label: line.detail ? `${line.label}, ${line.detail}` : line.label,
    value: formatPence(line.amountPence),
    isEmphasized: line.isTotal,
  }));
}
