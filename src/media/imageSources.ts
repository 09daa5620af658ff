import type { ImageSource } from 'expo-image';

import type { Attachment } from '../api/messageApi';

// A signed URL changes daily, so the cache keys use the id.

export function getThumbnailSource({ id, url, thumbnail_url }: Attachment): ImageSource {
  return { uri: thumbnail_url ?? url, cacheKey: `${id}/thumbnail` };
}

export function getFullSizeSource({ id, url }: Attachment): ImageSource {
  return { uri: url, cacheKey: id };
}
