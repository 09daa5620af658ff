import { LocalFileMissingError, type FileStore } from '../../../src/native/mediaServices';

/** Cache Storage keeps the files across a reload, as the document directory does on a phone. */
const openCache = () => caches.open('attachments');
const objectUrlByPath = new Map<string, string>();

async function readFile(path: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(`/${path}`);
  return response?.blob();
}

export const fileStore: FileStore = {
  async importFile(uri, extension) {
    const path = `${crypto.randomUUID()}.${extension}`;
    const blob = await (await fetch(uri)).blob();
    await (await openCache()).put(`/${path}`, new Response(blob));
    objectUrlByPath.set(path, uri);
    return path;
  },

  async getFileUri(path) {
    const blob = await readFile(path);
    if (!blob) {
      return null;
    }
    const uri = objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlByPath.set(path, uri);
    return uri;
  },

  async createUploadForm({ path, name }) {
    const blob = await readFile(path);
    if (!blob) {
      throw new LocalFileMissingError();
    }
    const form = new FormData();
    form.append('file', blob, name);
    return form;
  },

  async deleteFile(path) {
    URL.revokeObjectURL(objectUrlByPath.get(path) ?? '');
    objectUrlByPath.delete(path);
    await openCache()
      .then(cache => cache.delete(`/${path}`))
      .catch(() => false);
  },

  async deleteFilesExcept(paths) {
    const requests = await openCache()
      .then(cache => cache.keys())
      .catch(() => []);
    const storedPaths = requests.map(({ url }) => new URL(url).pathname.slice(1));
    await Promise.all(
      storedPaths.filter(path => !paths.includes(path)).map(path => fileStore.deleteFile(path))
    );
  },

  deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },

  // A page cannot clear the browser's HTTP cache.
  clearCaches: () => Promise.resolve(),
};
