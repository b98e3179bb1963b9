import type { EditableArticle } from '@andante/contract/articles';
import { useFormId } from '../../../shared/hooks/useNewId';
import { useDraft } from '../../../shared/hooks/useDraft';
import { useUser } from '../../../shared/hooks/useUser';

/** An article as it is being written. Its revision is the one that the writing began from. */
export type Manuscript = Pick<
  EditableArticle,
  'id' | 'title' | 'topic' | 'authorId' | 'serviceId' | 'body' | 'revision'
>;

const draftKey = (articleId = 'new') => `article:${articleId}`;

const manuscriptOf = (article: EditableArticle): Manuscript => ({
  id: article.id,
  title: article.title,
  topic: article.topic,
  authorId: article.authorId,
  serviceId: article.serviceId,
  body: article.body,
  revision: article.revision,
});

const blankManuscript = (id: string, authorId: string): Manuscript => ({
  id,
  title: '',
  topic: 'periods',
  authorId,
  serviceId: null,
  body: '',
  revision: 0,
});

/** Without an id, whether a new article has been begun. */
export const useHasUnsavedChanges = (articleId?: string): boolean =>
  useDraft(draftKey(articleId))[0] !== '';

/** Keeps every change on the phone until it is saved or discarded, so leaving loses nothing. */
export const useManuscript = (saved?: EditableArticle) => {
  const user = useUser();
  const newArticleId = useFormId();
  const [kept, keep] = useDraft(draftKey(saved?.id));

  const unchanged = saved
    ? manuscriptOf(saved)
    : blankManuscript(newArticleId, user.id);
  const manuscript: Manuscript = kept ? JSON.parse(kept) : unchanged;

  const change = (changes: Partial<Manuscript>) => {
    const changed = JSON.stringify({ ...manuscript, ...changes });
    keep(changed === JSON.stringify(unchanged) ? '' : changed);
  };

  return {
    manuscript,
    change,
    hasChanges: kept !== '',
    forgetChanges: () => keep(''),
  };
};
