import type { Role } from '@andante/contract/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  type ArticleParams,
  ArticleScreen,
} from '../../screens/community/ArticleScreen';
import { BlockedPeopleScreen } from '../../screens/community/BlockedPeopleScreen';
import { GuidelinesScreen } from '../../screens/community/GuidelinesScreen';
import {
  EditArticleScreen,
  NewArticleScreen,
} from '../../screens/staff/editor/WriteArticleScreens';

export type CommunityRoutes = {
  Article: ArticleParams;
  Guidelines: undefined;
  BlockedPeople: undefined;
  NewArticle: undefined;
  EditArticle: ArticleParams;
};

const Stack = createNativeStackNavigator<CommunityRoutes>();

export const communityScreens = (role: Role) => (
  <>
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
    <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    {role === 'editor' && (
      <>
        <Stack.Screen name="NewArticle" component={NewArticleScreen} />
        <Stack.Screen name="EditArticle" component={EditArticleScreen} />
      </>
    )}
  </>
);
