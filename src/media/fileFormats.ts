import type { MediaKind, TemporaryFile } from '../native/mediaServices';

export const MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_MEGABYTES_BY_KIND: Record<MediaKind, number> = {
  image: 10,
  video: 100,
  document: 25,
};

export interface FileFormat {
  kind: MediaKind;
  mime: string;
  /** The usual extension comes first. */
  extensions: [string, ...string[]];
}

const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

export const JPEG: FileFormat = {
  kind: 'image',
  mime: 'image/jpeg',
  extensions: ['jpg', 'jpeg', 'jfif'],
};

const FILE_FORMATS: FileFormat[] = [
  JPEG,
  { kind: 'image', mime: 'image/png', extensions: ['png'] },
  { kind: 'image', mime: 'image/webp', extensions: ['webp'] },
  { kind: 'image', mime: 'image/gif', extensions: ['gif'] },
  { kind: 'image', mime: 'image/heic', extensions: ['heic', 'heif'] },
  { kind: 'video', mime: 'video/mp4', extensions: ['mp4', 'm4v'] },
  { kind: 'video', mime: 'video/quicktime', extensions: ['mov'] },
  { kind: 'video', mime: 'video/webm', extensions: ['webm'] },
  { kind: 'document', mime: 'application/pdf', extensions: ['pdf'] },
  { kind: 'document', mime: 'application/msword', extensions: ['doc'] },
  {
    kind: 'document',
    mime: `${OFFICE_MIME_PREFIX}.wordprocessingml.document`,
    extensions: ['docx'],
  },
  { kind: 'document', mime: 'application/vnd.ms-excel', extensions: ['xls'] },
  { kind: 'document', mime: `${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`, extensions: ['xlsx'] },
  { kind: 'document', mime: 'text/plain', extensions: ['txt'] },
];

/** Predicts the server's decision, which it makes from the content. */
export function findFileFormat({
  name,
  mime,
}: Pick<TemporaryFile, 'name' | 'mime'>): FileFormat | undefined {
  const extension = /\.([^.]+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
  return (
    FILE_FORMATS.find(format => format.extensions.includes(extension)) ??
    // The server accepts text only when its name ends in ".txt".
    FILE_FORMATS.find(format => format.mime === mime && mime !== 'text/plain')
  );
}

export function getMaxSizeBytes(kind: MediaKind): number {
  return MAX_MEGABYTES_BY_KIND[kind] * MEGABYTE;
}
