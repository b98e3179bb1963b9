export const ChatListener = () => null;
