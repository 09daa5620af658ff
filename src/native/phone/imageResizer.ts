import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageResizer } from '../mediaServices';

export const imageResizer: ImageResizer = {
  async resizeImage(file, { maxSidePixels, quality }) {
    const context = ImageManipulator.manipulate(file.uri);
    let image: ImageRef | undefined;
    try {
      // The picker's dimensions can be missing, or ignore the EXIF orientation.
      image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxSidePixels) {
        context.resize({ [image.width > image.height ? 'width' : 'height']: maxSidePixels });
        image.release();
        image = await context.renderAsync();
      }
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { ...file, uri, mime: 'image/jpeg', sizeBytes: new File(uri).size, width, height };
    } finally {
      // Garbage collection would free these bitmaps too late when ten photos are resized in a row.
      image?.release();
      context.release();
    }
  },
};
