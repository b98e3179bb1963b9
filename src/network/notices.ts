export const useNoticeBadges = (): {
  visits?: number;
  myHealth?: number;
} => ({});
