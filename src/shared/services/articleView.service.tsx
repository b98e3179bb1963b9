import { type ComponentType, useReducer } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface ArticlePageProps {
  /** A whole document, whose content policy forbids its own scripts. */
  html: string;
  onHeight(height: number): void;
  /** The page itself never follows a link. */
  onLink(url: string): void;
}

export interface PageFonts {
  /** Where the content policy lets fonts come from. */
  origin: string;
  /** The `src` of a font's @font-face rule. */
  sourceOf(font: string): string;
}

export interface ArticleViewService {
  fonts: PageFonts;
  /** Fills its parent and doesn't scroll. */
  Page: ComponentType<ArticlePageProps>;
}

// A web view doesn't size itself. An injected script is outside the page's content policy.
const REPORT_HEIGHT = `
  new ResizeObserver(() => {
    window.ReactNativeWebView.postMessage(String(document.body.offsetHeight));
  }).observe(document.body);
  true;
`;

// The web view warns if it is given a new list.
const NO_DETECTORS: ['none'] = ['none'];

const Page = ({ html, onHeight, onLink }: ArticlePageProps) => {
  // The phone may end the page's process to free memory, which leaves it blank.
  const [attempt, startAgain] = useReducer((count: number) => count + 1, 0);

  const mayLoad = ({ url }: { url: string }) => {
    if (url === 'about:blank') {
      return true;
    }
    onLink(url);
    return false;
  };

  return (
    <WebView
      key={attempt}
      source={{ html }}
      // An address outside this list would go to the system without reaching mayLoad.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DETECTORS}
      injectedJavaScript={REPORT_HEIGHT}
      onMessage={({ nativeEvent }) => onHeight(Number(nativeEvent.data))}
      onContentProcessDidTerminate={() => startAgain()}
      onRenderProcessGone={() => startAgain()}
      // The page's styles already follow the phone's text size, and Android would apply it twice.
      textZoom={100}
      setBuiltInZoomControls={false}
      scrollEnabled={false}
      overScrollMode="never"
      style={styles.page}
    />
  );
};

export const phoneArticleView: ArticleViewService = {
  fonts: {
    origin: 'file:',
    sourceOf: font =>
      Platform.OS === 'android'
        ? `url('file:///android_asset/fonts/${font}.ttf')`
        : `local('${font}')`,
  },
  Page,
};

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});
