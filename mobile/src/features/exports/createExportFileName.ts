import type { DateRange } from '@locumfolio/domain';
import { createFileName } from '@locumfolio/formats';

/** Formats as `Shifts-2026-04-06-to-2027-04-05.csv`. */
export function createExportFileName(title: string, range: DateRange, extension: string): string {
  return createFileName(`${title} ${range.start} to ${range.end}`, extension);
}
