export const createFakeCalls = () => ({});
