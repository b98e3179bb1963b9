import {
  type Article,
  type EditableArticle,
  readingMinutes,
} from '@andante/contract/articles';
import { ArticleReader } from '../../common/articles/ArticleReader';
import type { Manuscript } from './useManuscript';

const NO_AUTHOR = { name: 'No byline', title: 'Choose one' };

interface Props {
  manuscript: Manuscript;
  author?: Article['author'];
  saved?: EditableArticle;
}

export const ManuscriptPreview = ({
  manuscript,
  author = NO_AUTHOR,
  saved,
}: Props) => (
  <ArticleReader
    article={{
      ...manuscript,
      author,
      title: manuscript.title.trim() || 'Untitled',
      body: manuscript.body.trim(),
      readingMinutes: readingMinutes(manuscript.body),
      publishedAt: saved?.publishedAt ?? null,
    }}
  />
);
