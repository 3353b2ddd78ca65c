import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { tCommon } from '@/i18n/common';
import type { LocalFile } from '@/platform/services';
import { showErrorToast } from '../toast';

const MAX_PHOTO_EDGE = 2048;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'gallery';

async function compressPhoto(uri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_PHOTO_EDGE) {
    context.resize(width > height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, image]) nativeObject.release();
  return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

async function launchPicker(source: PhotoSource, limit: number) {
  if (source === 'camera') {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (permission.granted) return ImagePicker.launchCameraAsync();
    showErrorToast(tCommon('cameraRefused'));
  }
  return ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
}

/** Returns up to `limit` compressed photos. A refused camera falls back to the gallery. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<LocalFile[]> {
  const { assets } = await launchPicker(source, limit);
  const photos: LocalFile[] = [];
  // One at a time, because a decoded 48-megapixel photo takes about 190 MB.
  for (const { uri } of (assets ?? []).slice(0, limit)) photos.push(await compressPhoto(uri));
  return photos;
}

/** Imports accept any type, because phones report CSV and OFX under many media types. */
export async function pickDocument(type = '*/*'): Promise<LocalFile | undefined> {
  const asset = (await getDocumentAsync({ type })).assets?.[0];
  if (!asset) return undefined;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
  };
}
