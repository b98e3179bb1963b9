export const createFakeArticleView = () => ({});
