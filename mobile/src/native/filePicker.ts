import { errorCodes, isErrorWithCode, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '../services/types';
import { readBytes } from './files';

const IOS_FILE_TYPES = {
  statement: ['public.comma-separated-values-text', 'public.plain-text'],
  calendar: ['com.apple.ical.ics', 'public.calendar-event'],
};

// Android's providers label downloads inconsistently, and a file whose type is not listed cannot be picked.
const ANDROID_FILE_TYPES = {
  statement: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
  calendar: ['text/*', 'application/ics', 'application/octet-stream'],
};

async function createPickedFile({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  return {
    name: name ?? '',
    // Some cloud providers report no size.
    size: size ?? (await readBytes(uri)).length,
    readBytes: () => readBytes(uri),
  };
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const fileTypes = Platform.OS === 'ios' ? IOS_FILE_TYPES : ANDROID_FILE_TYPES;
    try {
      const [document] = await pick({ mode: 'import', type: fileTypes[kind] });
      return await createPickedFile(document);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
