import type { Photo } from '@varanda/api';
import type { ImageSource } from 'expo-image';
import { getApiUrl } from '@/data/http';

// Signed URLs expire, so images are cached by file id and still show offline.

export function getThumbnailSource(photo: Photo): ImageSource {
  return { uri: getApiUrl(photo.thumbnailUrl), cacheKey: `${photo.id}.thumbnail` };
}

export function getFullSource(photo: Photo): ImageSource {
  return { uri: getApiUrl(photo.url), cacheKey: photo.id };
}
