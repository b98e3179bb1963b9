export const createFakeSharing = () => ({});
