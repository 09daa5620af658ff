import type { MediaServices } from '../../src/native/mediaServices';

export function createFakeMediaServices(): MediaServices {
  return {
    files: {
      createUploadForm: () => Promise.resolve(new FormData()),
      deleteFile: () => Promise.resolve(),
      deleteFilesExcept: () => Promise.resolve(),
      clearCaches: () => Promise.resolve(),
    },
  };
}
