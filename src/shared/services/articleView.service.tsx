export interface ArticleViewService {}

export const createPhoneArticleView = (): ArticleViewService => ({});
