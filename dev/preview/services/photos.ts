import type { PhotosService } from '../../../src/shared/services/photos.service';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

/** The browser's file dialog stands in for both camera and library. A reload loses its files, as a phone can. */
export const createBrowserPhotos = (): PhotosService => {
  const files = new Map<string, File>();

  return {
    pick: async () => {
      const file = await chooseFile();
      if (!file) {
        return null;
      }

      const uri = URL.createObjectURL(file);
      files.set(uri, file);
      return { uri, byteCount: file.size };
    },
    read: async uri => files.get(uri) ?? null,
  };
};
