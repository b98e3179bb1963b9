import type { StaticScreenProps } from '@react-navigation/native';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { useEditableArticle } from '../../../network/editor';
import { ArticleForm } from './ArticleForm';

export const NewArticleScreen = () => <ArticleForm />;

export const EditArticleScreen = ({
  route,
}: StaticScreenProps<{ articleId: string }>) => {
  const article = useEditableArticle(route.params.articleId);

  return article.data ? (
    <ArticleForm saved={article.data} />
  ) : (
    <NotLoadedScreen title="Edit article" query={article} />
  );
};
