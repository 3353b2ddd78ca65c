import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import type { FileService } from '../services';

const downloadDirectory = new Directory(Paths.cache, 'downloads');

export const nativeFiles: FileService = {
  async createUploadPart({ uri, name, mimeType }) {
    // React Native's FormData streams a file from an object of this shape.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
  async shareFile({ url, fileName, headers }) {
    downloadDirectory.create({ idempotent: true });
    const destination = new File(downloadDirectory, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await Sharing.shareAsync(file.uri);
  },
  async clearDownloads() {
    if (downloadDirectory.exists) downloadDirectory.delete();
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
