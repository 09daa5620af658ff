import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { buildLocalFile } from '../../../test/builders';
import { fileStore, getDownloadDirectory } from './fileStore';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

function createTemporaryFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('content');
  return file;
}

const importTemporaryFile = () => fileStore.importFile(createTemporaryFile().uri, 'jpg');

it('moves an imported file into the document directory under a relative path', async () => {
  const temporaryFile = createTemporaryFile();

  const path = await fileStore.importFile(temporaryFile.uri, 'jpg');

  expect(new File(Paths.document, 'attachments', path).textSync()).toBe('content');
  expect(temporaryFile.exists).toBe(false);
});

it("uploads the stored file under its sender's name", async () => {
  const path = await importTemporaryFile();
  const append = jest.spyOn(FormData.prototype, 'append').mockReturnValueOnce();

  await fileStore.createUploadForm(buildLocalFile({ path, name: '鉢.jpg' }));

  expect(append).toHaveBeenCalledWith('file', {
    uri: await fileStore.getFileUri(path),
    name: '鉢.jpg',
    type: 'image/jpeg',
  });
});

it('rejects the upload of a missing file permanently', async () => {
  await expect(fileStore.createUploadForm(buildLocalFile())).rejects.toMatchObject({
    code: 'local_file_missing',
    isTransient: false,
  });
});

it('deletes only the files that are not listed', async () => {
  const keptPath = await importTemporaryFile();
  const releasedPath = await importTemporaryFile();

  await fileStore.deleteFilesExcept([keptPath]);

  expect(await fileStore.getFileUri(keptPath)).not.toBeNull();
  expect(await fileStore.getFileUri(releasedPath)).toBeNull();
});

it('resolves when the file to delete is absent', async () => {
  await expect(fileStore.deleteFile('absent.jpg')).resolves.toBeUndefined();
});

it('erases downloads even when an image cache fails to clear', async () => {
  getDownloadDirectory().create();
  Image.clearDiskCache.mockRejectedValueOnce(new Error('No current activity'));

  await fileStore.clearCaches();

  expect(getDownloadDirectory().exists).toBe(false);
});
