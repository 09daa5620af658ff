import type { FilePicker, PickResult } from '../../../src/native/mediaServices';
import { isPermissionDenied } from './simulatedPermissions';
import { createTemporaryFile } from './temporaryFiles';

export const libraryPicker: FilePicker = {
  pickFiles: () =>
    isPermissionDenied('library')
      ? Promise.resolve({ status: 'denied' })
      : openFileDialog('image/*,video/*,.heic'),
};

export const documentPicker: FilePicker = {
  pickFiles: () => openFileDialog('.pdf,.doc,.docx,.xls,.xlsx,.txt'),
};

async function openFileDialog(accept: string): Promise<PickResult> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: true, hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  input.remove();
  const files = await Promise.all(
    Array.from(input.files ?? [], file => createTemporaryFile(file, file.name))
  );
  return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
}
