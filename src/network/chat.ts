export const useUnreadMessageCount = (): number | undefined => undefined;
