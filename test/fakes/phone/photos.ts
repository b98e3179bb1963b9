export const createFakePhotos = () => ({});
