import { formatShortDate, type FormB, type IsoDate } from '@locumfolio/domain';

/** Formats as `due 7 Feb`, `submitted 2 Feb` or `paid 3 Feb`. */
export function describeFormB({ paidDate, submittedDate, dueDate }: FormB, today: IsoDate): string {
  if (paidDate) return `paid ${formatShortDate(paidDate, today)}`;
  if (submittedDate) return `submitted ${formatShortDate(submittedDate, today)}`;
  return `due ${formatShortDate(dueDate, today)}`;
}
