import type {
  LocalFile,
  MediaServices,
  ResizeOptions,
  TemporaryFile,
} from '../native/mediaServices';
import {
  findFileFormat,
  getMaxSizeBytes,
  JPEG,
  MAX_MEGABYTES_BY_KIND,
  type FileFormat,
} from './fileFormats';

/** Tried in order until the photo is within its size limit. */
const RESIZE_STEPS: ResizeOptions[] = [
  { maxSidePixels: 4096, quality: 0.85 },
  { maxSidePixels: 2560, quality: 0.75 },
];

export type FileProblem =
  | { reason: 'tooLarge'; name: string; maxMegabytes: number }
  | { reason: 'unsupported' | 'empty' | 'unreadable' | 'tooMany'; name: string };

type FileServices = Pick<MediaServices, 'files' | 'imageResizer'>;

/** Checks a picked file and moves it into the file store. No temporary file is left behind. */
export async function prepareFile(
  services: FileServices,
  file: TemporaryFile
): Promise<LocalFile | FileProblem> {
  const result = await checkAndImportFile(services, file);
  if ('reason' in result) {
    await services.files.deleteTemporaryFile(file.uri);
  }
  return result;
}

async function checkAndImportFile(
  services: FileServices,
  file: TemporaryFile
): Promise<LocalFile | FileProblem> {
  const { name, sizeBytes } = file;
  const format = findFileFormat(file);
  if (!format) {
    return { reason: 'unsupported', name };
  }
  if (sizeBytes === 0) {
    return { reason: 'empty', name };
  }
  if (sizeBytes <= getMaxSizeBytes(format.kind)) {
    return importFile(services, file, format);
  }
  // Resizing a GIF would drop its animation.
  const isResizable = format.kind === 'image' && format.mime !== 'image/gif';
  const resizedFile = isResizable ? await resizePhoto(services, file) : null;
  if (!resizedFile) {
    return { reason: 'tooLarge', name, maxMegabytes: MAX_MEGABYTES_BY_KIND[format.kind] };
  }
  await services.files.deleteTemporaryFile(file.uri);
  return importFile(services, { ...resizedFile, name: name.replace(/(\.\w+)?$/, '.jpg') }, JPEG);
}

/** Resolves to null when the photo cannot be decoded or stays too large. */
async function resizePhoto(
  { files, imageResizer }: FileServices,
  file: TemporaryFile
): Promise<TemporaryFile | null> {
  for (const options of RESIZE_STEPS) {
    const resizedFile = await imageResizer.resizeImage(file, options).catch(() => null);
    if (!resizedFile || resizedFile.sizeBytes <= getMaxSizeBytes('image')) {
      return resizedFile;
    }
    await files.deleteTemporaryFile(resizedFile.uri);
  }
  return null;
}

async function importFile(
  { files }: FileServices,
  { uri, name, sizeBytes, width, height }: TemporaryFile,
  { kind, mime, extensions }: FileFormat
): Promise<LocalFile | FileProblem> {
  try {
    const path = await files.importFile(uri, extensions[0]);
    return { path, kind, name, mime, sizeBytes, width, height };
  } catch {
    return { reason: 'unreadable', name };
  }
}
