import { Marked } from 'marked';

export const isVettedLink = (url: string): boolean =>
  /^(https:\/\/|mailto:|tel:)\S/i.test(url);

const marked = new Marked({
  // Editors type on a phone, and expect a line to end where they end it.
  breaks: true,
  // With nothing read as HTML, tags are escaped like any other text.
  tokenizer: { html: () => undefined, tag: () => undefined },
  renderer: {
    link({ href, tokens }) {
      // Returning false leaves the link to marked's own renderer.
      return isVettedLink(href) ? false : this.parser.parseInline(tokens);
    },
    // Loading an image would tell its host who is reading which health article.
    image({ tokens }) {
      return this.parser.parseInline(tokens);
    },
  },
});

const asPlainText = (text: string) =>
  marked.parser([{ type: 'code', raw: text, text }]);

/** The one conversion behind both the reader and the editor's preview. */
export const markdownToHtml = (markdown: string): string => {
  try {
    return marked.parse(markdown, { async: false });
  } catch (error) {
    // Quotes or lists nested thousands deep overflow the parser's stack.
    if (error instanceof RangeError) {
      return asPlainText(markdown);
    }
    throw error;
  }
};
