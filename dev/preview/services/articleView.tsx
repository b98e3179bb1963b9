import type { ArticleViewService } from '../../../src/shared/services/articleView.service';

export const createBrowserArticleView = (): ArticleViewService => ({});
