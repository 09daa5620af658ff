import type { Attachment } from '../api/messageApi';
import { i18n } from '../i18n';
import { findFileFormat, MEGABYTE } from './fileFormats';

const KILOBYTE = 1024;

/** "182 KB", "3.4 MB" or "26 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobytes < 1000) {
    return i18n.t('media.kilobytes', { size: kilobytes });
  }
  const megabytes = sizeBytes / MEGABYTE;
  return i18n.t('media.megabytes', { size: Number(megabytes.toFixed(megabytes < 10 ? 1 : 0)) });
}

/** "PDF · 182 KB". */
export function describeFile(file: Pick<Attachment, 'name' | 'mime'>, sizeBytes: number): string {
  const typeName = findFileFormat(file)?.extensions[0].toUpperCase();
  return [typeName, formatFileSize(sizeBytes)].filter(Boolean).join(' · ');
}
