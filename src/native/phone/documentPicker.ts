import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { FilePicker, TemporaryFile } from '../mediaServices';

export const documentPicker: FilePicker = {
  async pickFiles(maxFileCount) {
    try {
      const documents = await pick({
        type: [types.pdf, types.doc, types.docx, types.xls, types.xlsx, types.plainText],
        allowMultiSelection: maxFileCount > 1,
      });
      return { status: 'picked', files: await Promise.all(documents.map(copyDocument)) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};

/** On Android the picker returns a `content://` URI, whose provider may report no size. */
async function copyDocument({ uri, name, type }: DocumentPickerResponse): Promise<TemporaryFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: randomUUID() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed with copyError=${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    name: name ?? 'document',
    mime: type,
    sizeBytes: new File(copy.localUri).size,
    width: null,
    height: null,
  };
}
