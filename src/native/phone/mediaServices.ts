import type { MediaServices } from '../mediaServices';

export function createPhoneMediaServices(): MediaServices {
  return {
    files: {
      createUploadForm: () => Promise.resolve(new FormData()),
      deleteFile: () => Promise.resolve(),
      deleteFilesExcept: () => Promise.resolve(),
      clearCaches: () => Promise.resolve(),
    },
  };
}
