export const NoticeListener = () => null;
