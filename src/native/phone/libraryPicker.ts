import { File } from 'expo-file-system';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';

import type { FilePicker, TemporaryFile } from '../mediaServices';

export const libraryPicker: FilePicker = {
  async pickFiles(maxFileCount) {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: maxFileCount,
      // iOS converts HEIC to JPEG and HEVC to H.264, which every customer's browser displays.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (!assets) {
      throw new Error(`launchImageLibrary failed with errorCode=${errorCode ?? 'none'}`, {
        cause: errorMessage,
      });
    }
    return { status: 'picked', files: assets.map(convertAsset) };
  },
};

function convertAsset({ uri, fileName, type, fileSize, width, height }: Asset): TemporaryFile {
  if (!uri) {
    throw new Error('launchImageLibrary returned an asset without a uri');
  }
  const file = new File(uri);
  return {
    uri,
    name: fileName ?? file.name,
    mime: type ?? null,
    sizeBytes: fileSize ?? file.size,
    // The picker reports 0 for a dimension that it cannot read.
    width: width || null,
    height: height || null,
  };
}
