import {
  LocalFileMissingError,
  type FileStore,
  type LocalFile,
} from '../../src/native/mediaServices';

// Shared by all instances, so that paths stay unique across a simulated restart.
let importedFileCount = 0;

/** Every path exists until it is deleted, so a test can build a `LocalFile` without importing it. */
export class FakeFileStore implements FileStore {
  readonly importedPaths: string[] = [];
  /** Add a path to simulate a missing file. */
  readonly deletedPaths: string[] = [];
  readonly deletedTemporaryUris: string[] = [];
  cacheClearCount = 0;
  /** While set, `importFile` rejects with it, as on a full disk. */
  importError: Error | null = null;

  importFile(_uri: string, extension: string): Promise<string> {
    if (this.importError) {
      return Promise.reject(this.importError);
    }
    importedFileCount += 1;
    const path = `imported-${importedFileCount}.${extension}`;
    this.importedPaths.push(path);
    return Promise.resolve(path);
  }

  getFileUri(path: string): Promise<string | null> {
    return Promise.resolve(this.deletedPaths.includes(path) ? null : `file:///attachments/${path}`);
  }

  createUploadForm({ path, name }: LocalFile): Promise<FormData> {
    if (this.deletedPaths.includes(path)) {
      return Promise.reject(new LocalFileMissingError());
    }
    const form = new FormData();
    form.append('file', name);
    return Promise.resolve(form);
  }

  deleteFile(path: string): Promise<void> {
    this.deletedPaths.push(path);
    return Promise.resolve();
  }

  deleteFilesExcept(paths: string[]): Promise<void> {
    const keptOrDeletedPaths = [...paths, ...this.deletedPaths];
    this.deletedPaths.push(
      ...this.importedPaths.filter(path => !keptOrDeletedPaths.includes(path))
    );
    return Promise.resolve();
  }

  deleteTemporaryFile(uri: string): Promise<void> {
    this.deletedTemporaryUris.push(uri);
    return Promise.resolve();
  }

  clearCaches(): Promise<void> {
    this.cacheClearCount += 1;
    return Promise.resolve();
  }
}
