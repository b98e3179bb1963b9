import type {
  ArticlePageProps,
  ArticleViewService,
} from '../../../src/shared/services/articleView.service';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

/** No script runs in the frame. It shares our origin so that it can be measured from outside. */
const Page = ({ html, onHeight, onLink }: ArticlePageProps) => {
  const watch = (page: Document) => {
    new ResizeObserver(() => {
      // A screen behind another has no size.
      if (page.body.offsetWidth > 0) {
        onHeight(page.body.offsetHeight);
      }
    }).observe(page.body);

    for (const link of page.links) {
      link.addEventListener('click', event => {
        event.preventDefault();
        onLink(link.href);
      });
    }
  };

  return (
    <iframe
      title="Article text"
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={({ currentTarget: { contentDocument } }) =>
        contentDocument && watch(contentDocument)
      }
      style={FRAME_STYLE}
    />
  );
};

export const createBrowserArticleView = (): ArticleViewService => ({
  fonts: {
    origin: window.location.origin,
    sourceOf: font => {
      const file = new URL(
        `../../../src/assets/fonts/${font}.ttf`,
        import.meta.url,
      );
      return `url('${file.href}')`;
    },
  },
  Page,
});
