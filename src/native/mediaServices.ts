export type MediaKind = 'image' | 'video' | 'document';

/** A picked file that was copied into the app's own directory. Drafts and the outbox store it. */
export interface LocalFile {
  /** Unique, and relative: the app's directory moves when iOS updates the app. */
  path: string;
  kind: MediaKind;
  name: string;
  mime: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
}

export interface FileStore {
  /** Returns a multipart form whose field `file` holds the file. */
  createUploadForm(file: LocalFile): Promise<FormData>;
  deleteFile(path: string): Promise<void>;
  deleteFilesExcept(paths: string[]): Promise<void>;
  /** Erases downloaded documents and cached images. */
  clearCaches(): Promise<void>;
}

export interface MediaServices {
  files: FileStore;
}
