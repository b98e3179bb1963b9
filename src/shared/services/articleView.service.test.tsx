import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phoneArticleView } from './articleView.service';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const { Page, fonts } = phoneArticleView;
const LINK = { url: 'https://health.invalid/iron' };

const showPage = () => {
  const handlers = { onHeight: jest.fn(), onLink: jest.fn() };
  render(<Page html="<p>Hello</p>" {...handlers} />);
  return { ...handlers, webView: screen.root.props };
};

afterEach(() => jest.restoreAllMocks());

test('the article’s own document may load', () => {
  const { webView } = showPage();

  expect(webView.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(
    true,
  );
});

test('a link doesn’t load inside the page', () => {
  expect(showPage().webView.onShouldStartLoadWithRequest(LINK)).toBe(false);
});

test('a link is handed to the app', () => {
  const { webView, onLink } = showPage();

  webView.onShouldStartLoadWithRequest(LINK);

  expect(onLink).toHaveBeenCalledWith(LINK.url);
});

test('the measured height reaches the app as a number', () => {
  const { webView, onHeight } = showPage();

  webView.onMessage({ nativeEvent: { data: '640' } });

  expect(onHeight).toHaveBeenCalledWith(640);
});

test.each([
  ['ios', "local('Roboto-Regular')"],
  ['android', "url('file:///android_asset/fonts/Roboto-Regular.ttf')"],
])('%s takes the font from the app’s own bundle', (platform, source) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(fonts.sourceOf('Roboto-Regular')).toBe(source);
});
