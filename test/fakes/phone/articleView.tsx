import { Text } from 'react-native';
import type {
  ArticlePageProps,
  ArticleViewService,
} from '../../../src/shared/services/articleView.service';

/** Shows the body's HTML as text, and each link by its address. */
const Page = ({ html, onLink }: ArticlePageProps) => (
  <>
    <Text>{html.slice(html.indexOf('<body>'))}</Text>
    {Array.from(html.matchAll(/href="([^"]+)"/g), ({ 1: url, index }) => (
      <Text key={index} role="link" onPress={() => onLink(url)}>
        {url}
      </Text>
    ))}
  </>
);

export const createFakeArticleView = (): ArticleViewService => ({
  fonts: { origin: "'none'", sourceOf: font => `local('${font}')` },
  Page,
});
