import type { StaticScreenProps } from '@react-navigation/native';
import { Header } from '../../../components/Header';
import { NotLoaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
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
    <Screen header={<Header title="Edit article" />}>
      <NotLoaded query={article} />
    </Screen>
  );
};
