import type {
  PhotosService,
  PickedPhoto,
} from '../../../src/shared/services/photos.service';

/** The picker is cancelled unless a test has called `willPick`. */
export const createFakePhotos = () => {
  const files = new Map<string, ArrayBuffer>();
  let nextPick: PickedPhoto | null = null;

  const photos: PhotosService = {
    pick: async () => nextPick,
    read: async uri => files.get(uri) ?? null,
  };

  return {
    ...photos,
    files,
    willPick: (bytes: Uint8Array) => {
      const uri = `file:///photo-${files.size}.jpg`;
      files.set(uri, new Uint8Array(bytes).buffer);
      nextPick = { uri, byteCount: bytes.length };
    },
  };
};
