export const SavedCopiesListener = () => null;
