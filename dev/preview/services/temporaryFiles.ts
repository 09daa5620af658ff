import type { TemporaryFile } from '../../../src/native/mediaServices';

export async function createTemporaryFile(blob: Blob, name: string): Promise<TemporaryFile> {
  const bitmap = blob.type.startsWith('image/')
    ? await createImageBitmap(blob).catch(() => null)
    : null;
  return {
    uri: URL.createObjectURL(blob),
    name,
    mime: blob.type || null,
    sizeBytes: blob.size,
    width: bitmap?.width ?? null,
    height: bitmap?.height ?? null,
  };
}

export function encodeJpeg(bitmap: ImageBitmap, scale: number, quality: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
