import { getCalendarImportRange, type CalendarEvent } from '@locumfolio/domain';
import { CalendarFileError, checkCalendarSize, parseCalendarForImport } from '@locumfolio/formats';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../store';

export interface CalendarFileState {
  file: { name: string; events: CalendarEvent[] } | null;
  /** Why the last file picked could not be read. */
  errorMessage: string | null;
  pickFile: () => Promise<void>;
}

export function useCalendarFile(): CalendarFileState {
  const { filePicker } = useServices();
  const today = useToday();
  const [file, setFile] = useState<CalendarFileState['file']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFile() {
    try {
      const pickedFile = await filePicker.pickFile('calendar');
      if (!pickedFile) return;
      checkCalendarSize(pickedFile.size);
      const { start, end } = getCalendarImportRange(today);
      const events = parseCalendarForImport(await pickedFile.readBytes(), { rangeStart: start, rangeEnd: end });
      setFile({ name: pickedFile.name, events });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(
        error instanceof CalendarFileError ? error.message : 'It couldn’t be opened. Try choosing it again.',
      );
    }
  }

  return { file, errorMessage, pickFile };
}
