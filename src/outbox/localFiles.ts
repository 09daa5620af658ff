import { createSelector } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../native/deviceServices';
import type { FileStore } from '../native/mediaServices';
import type { AppStore, RootState } from '../state/store';
import { watchState } from '../state/watchState';

export const listReferencedFilePaths = createSelector(
  [(state: RootState) => state.outbox.items, (state: RootState) => state.drafts],
  (items, drafts) =>
    [...items, ...Object.values(drafts)].flatMap(({ files }) => files.map(({ path }) => path))
);

/** Deletes a local copy when neither the outbox nor a draft refers to it any more. */
export function deleteReleasedFiles(store: AppStore, files: FileStore): Unsubscribe {
  let previousPaths: string[] = [];
  return watchState(store, listReferencedFilePaths, paths => {
    // An expired session empties the state, but its stored outbox still needs the files.
    if (store.getState().auth.profile) {
      previousPaths
        .filter(path => !paths.includes(path))
        .forEach(path => void files.deleteFile(path));
    }
    previousPaths = paths;
  });
}
