import type { PhotosService } from '../../../src/shared/services/photos.service';

export const createBrowserPhotos = (): PhotosService => ({});
