import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { LocalFileMissingError, type FileStore } from '../mediaServices';

/** The system does not purge the document directory, so an unsent file survives low storage. */
const getAttachmentDirectory = () => new Directory(Paths.document, 'attachments');

/** react-native-share's Android file provider exposes only the cache directory. */
export const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

export const fileStore: FileStore = {
  async importFile(uri, extension) {
    const directory = getAttachmentDirectory();
    const path = `${randomUUID()}.${extension}`;
    directory.create({ idempotent: true });
    await new File(uri).move(new File(directory, path));
    return path;
  },

  getFileUri(path) {
    const file = new File(getAttachmentDirectory(), path);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  async createUploadForm({ path, name, mime }) {
    const uri = await fileStore.getFileUri(path);
    if (uri === null) {
      throw new LocalFileMissingError();
    }
    const form = new FormData();
    // React Native's XHR reads a `{ uri }` part from disk. The DOM's type declaration lacks it.
    form.append('file', { uri, name, type: mime } as unknown as Blob);
    return form;
  },

  deleteFile: path => ignoreFailure(() => new File(getAttachmentDirectory(), path).delete()),

  deleteFilesExcept: paths =>
    ignoreFailure(() =>
      Promise.all(
        getAttachmentDirectory()
          .list()
          .filter(({ name }) => !paths.includes(name))
          .map(({ name }) => fileStore.deleteFile(name))
      )
    ),

  deleteTemporaryFile: uri => ignoreFailure(() => new File(uri).delete()),

  async clearCaches() {
    await Promise.all([
      ignoreFailure(() => getDownloadDirectory().delete()),
      ignoreFailure(() => Image.clearMemoryCache()),
      ignoreFailure(() => Image.clearDiskCache()),
    ]);
  },
};

async function ignoreFailure(deleteFiles: () => unknown): Promise<void> {
  try {
    await deleteFiles();
  } catch {
    // expo-file-system throws when the target is already absent. No caller can act on a failure.
  }
}
