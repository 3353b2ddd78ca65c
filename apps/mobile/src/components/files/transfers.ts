import { onlineManager, useMutation } from '@tanstack/react-query';
import { ApiError, type Attachment, uploadFile } from '@varanda/api';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { getApiUrl, getAuthorizationHeaders } from '@/data/http';
import { SKIP_REFETCH } from '@/data/queryClient';
import { type LocalFile, useServices } from '@/platform/services';
import { type PhotoSource, pickDocument, pickPhotos } from './pickFiles';

const UPLOAD_OPTIONS: AxiosRequestConfig = { timeout: 120_000 };
export const UPLOAD_MUTATION_KEY = ['upload'];

async function pickAttachments(source: PhotoSource | 'pdf', limit: number): Promise<LocalFile[]> {
  if (source !== 'pdf') {
    return pickPhotos(source, limit).catch((error: Error) => {
      throw new ApiError('file_unreadable', error.message, 422);
    });
  }
  const document = await pickDocument('application/pdf');
  return document ? [document] : [];
}

/** Picks files and uploads them in turn, reporting each one so that a failure keeps the rest. */
export function useAttachmentUpload(onUploaded: (attachment: Attachment) => void) {
  const { files } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useMutation({
    ...SKIP_REFETCH.mutation,
    mutationKey: UPLOAD_MUTATION_KEY,
    async mutationFn({ source, limit }: { source: PhotoSource | 'pdf'; limit: number }) {
      const picked = await pickAttachments(source, limit);
      for (const [index, file] of picked.entries()) {
        setProgress(index / picked.length);
        const options: AxiosRequestConfig = {
          ...UPLOAD_OPTIONS,
          onUploadProgress: (event) => setProgress((index + (event.progress ?? 0)) / picked.length),
        };
        onUploaded(await uploadFile({ file: await files.createUploadPart(file) }, options));
      }
    },
    onSettled: () => setProgress(null),
  });
  return { upload: mutation.mutate, error: mutation.error, progress };
}

/** Picks a file and passes it to a generated preview operation. Cancelling resolves to null. */
export function useFileImport<Preview>(
  sendFile: (body: { file: Blob }, options: AxiosRequestConfig) => Promise<Preview>,
) {
  const { files } = useServices();
  return useMutation({
    ...SKIP_REFETCH.mutation,
    async mutationFn() {
      const picked = await pickDocument();
      if (!picked) return null;
      return sendFile({ file: await files.createUploadPart(picked) }, UPLOAD_OPTIONS);
    },
  });
}

/** Downloads an API path, such as a PDF or a signed file URL, and opens the share sheet. */
export function useShareFile() {
  const { files } = useServices();
  return useMutation({
    ...SKIP_REFETCH.mutation,
    async mutationFn({ path, fileName }: { path: string; fileName: string }) {
      // The download bypasses the HTTP layer, so its own error would not name the cause.
      if (!onlineManager.isOnline()) throw new ApiError('offline', `Cannot GET ${path} offline`);
      await files.shareFile({ url: getApiUrl(path), fileName, headers: getAuthorizationHeaders() });
    },
  });
}
