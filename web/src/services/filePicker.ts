import type { FilePicker } from '@locumfolio/mobile/src/services/types';
import { openFileDialog } from './openFileDialog';

const ACCEPTED_TYPES = {
  statement: '.csv,.tsv,.txt,text/csv',
  calendar: '.ics,text/calendar',
};

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const file = await openFileDialog({ accept: ACCEPTED_TYPES[kind] });
    if (!file) return null;
    return { name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
