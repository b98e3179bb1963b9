import {
  type Article,
  type EditableArticle,
  EDITOR_TITLE,
} from '@andante/contract/articles';
import { useCatalog } from '../../../network/catalog';
import { useUser } from '../../../shared/hooks/useUser';

export type Bylines = Map<string, Article['author']>;

/** Whom an article can be credited to, by user id: this editor, its author so far, or any provider. */
export const useBylines = (saved?: EditableArticle): Bylines => {
  const user = useUser();
  const providers = useCatalog().data?.providers ?? [];

  const bylines: Bylines = new Map();
  bylines.set(user.id, { name: user.preferredName, title: EDITOR_TITLE });
  if (saved) {
    bylines.set(saved.authorId, saved.author);
  }
  providers.forEach(provider => bylines.set(provider.id, provider));
  return bylines;
};
