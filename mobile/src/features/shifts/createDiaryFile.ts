import type { AccountData } from '@locumfolio/domain';
import { createDiaryIcs } from '@locumfolio/formats';
import type { FileContent } from '../../services/types';

/** Import this module on demand: it brings in ical.js, and none of the other formats. */
export function createDiaryFile(records: Pick<AccountData, 'shifts' | 'practices'>): FileContent {
  return { name: 'Locumfolio diary.ics', mimeType: 'text/calendar', bytes: createDiaryIcs(records) };
}
