export interface PhotosService {}

export const createPhonePhotos = (): PhotosService => ({});
