import { Directory, File } from 'expo-file-system';
import Share from 'react-native-share';

import type { ShareSheet } from '../mediaServices';
import { getDownloadDirectory } from './fileStore';

/** A code point takes up to 4 bytes, and a file system allows 255 bytes in a name. */
const MAX_NAME_LENGTH = 63;

export const shareSheet: ShareSheet = {
  async shareFile({ id, url, name, mime }) {
    // A directory per attachment lets the file keep its name, which the receiving app displays.
    const directory = new Directory(getDownloadDirectory(), id);
    directory.create({ idempotent: true, intermediates: true });
    const destination = new File(directory, buildFileName(name));
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    await Share.open({ url: file.uri, type: mime, failOnCancel: false });
  },
};

/** A customer chose `name`, so it loses path separators and characters that a URI rejects. */
function buildFileName(name: string): string {
  const characters = Array.from(name.replace(/[/\\:*?"<>|#%[\]{}^`]/g, '_'));
  const excessLength = Math.max(0, characters.length - MAX_NAME_LENGTH);
  const extensionIndex = characters.lastIndexOf('.');
  characters.splice(extensionIndex - excessLength, excessLength);
  return characters.join('');
}
