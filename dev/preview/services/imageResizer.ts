import type { ImageResizer } from '../../../src/native/mediaServices';
import { createTemporaryFile, encodeJpeg } from './temporaryFiles';

export const imageResizer: ImageResizer = {
  async resizeImage({ uri, name }, { maxSidePixels, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    return createTemporaryFile(await encodeJpeg(bitmap, scale, quality), name);
  },
};
