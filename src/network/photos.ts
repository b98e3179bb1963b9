import type { PhotoSize } from '@andante/contract/photos';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import { ApiError } from '../utils/apiError';
import { useHttp } from './client';
import type { SendTools } from './outbox/sendTools';

// On Android the timeout covers the whole transfer.
const TRANSFER_TIMEOUT_MS = 120_000;

const progressKey = (photoId: string) => ['uploadProgress', photoId];

const photoGone = () =>
  new ApiError(410, {
    code: 'photo_gone',
    message: 'This photo is no longer on your phone.',
  });

export const uploadPhoto = async (
  { http, queryClient, services }: SendTools,
  photoId: string,
  uri: string,
): Promise<void> => {
  const file = await services.photos.read(uri);
  if (!file) {
    throw photoGone();
  }

  await http.request({
    method: 'PUT',
    url: `/photos/${photoId}`,
    headers: { 'Content-Type': 'application/octet-stream' },
    data: file,
    // axios doesn't recognize React Native's Blob, and would send it as JSON.
    transformRequest: body => body,
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) =>
      queryClient.setQueryData(progressKey(photoId), progress),
  });
};

/** From 0 to 1, once the upload has begun. */
export const useUploadProgress = (photoId: string): number | undefined =>
  useQuery<number>({ queryKey: progressKey(photoId), queryFn: skipToken }).data;

const readBody = (body: ArrayBuffer, _headers: unknown, status?: number) => {
  const bytes = Buffer.from(body);

  return status === 200
    ? `data:image/jpeg;base64,${bytes.toString('base64')}`
    : JSON.parse(bytes.toString());
};

/**
 * A photo as a data URI. Given the address itself, <Image> couldn't renew an
 * expired token, and would keep the photo unencrypted in the phone's image cache.
 */
export const usePhoto = (photoId: string, size: PhotoSize) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['photo', photoId, size],
    queryFn: () =>
      http.request<string>({
        url: `/photos/${photoId}`,
        params: { size },
        responseType: 'arraybuffer',
        transformResponse: readBody,
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    staleTime: 'static',
  });
};
