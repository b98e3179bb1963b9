import type { PageFonts } from '../../../shared/services/articleView.service';
import type { Colors } from '../../../styles/colors';
import { fonts, MAX_TEXT_SCALE, textStyles } from '../../../styles/fonts';
import { radii } from '../../../styles/spacing';
import { markdownToHtml } from './markdownToHtml';

interface Look {
  colors: Colors;
  /** The phone's text size, where 1 is the usual. */
  fontScale: number;
  pageFonts: PageFonts;
}

const styleSheet = ({ colors, fontScale, pageFonts: { sourceOf } }: Look) => `
  @font-face { font-family: Reading; src: ${sourceOf(fonts.regular)}; }
  @font-face { font-family: Reading; font-weight: 700; src: ${sourceOf(fonts.bold)}; }
  @font-face { font-family: Heading; font-weight: 500; src: ${sourceOf(fonts.serifMedium)}; }
  html {
    font: ${textStyles.reading.fontSize * Math.min(fontScale, MAX_TEXT_SCALE)}px/1.5 Reading, system-ui, sans-serif;
    -webkit-text-size-adjust: 100%;
    color: ${colors.ink};
    background: ${colors.ground};
    overflow: hidden;
  }
  body { display: flow-root; margin: 0; overflow-wrap: anywhere; }
  p, ul, ol, pre, table, blockquote { margin: 0 0 0.8rem; }
  h1, h2, h3, h4, h5, h6 { margin: 1.4rem 0 0.4rem; font-size: 1rem; }
  h1, h2 { font: 500 1.2rem/1.3 Heading, Georgia, serif; letter-spacing: -0.02em; }
  ul, ol { padding-left: 1.4rem; }
  li { margin: 0.3rem 0; }
  li::marker, a { color: ${colors.primaryInk}; }
  blockquote, pre { padding: 12px 14px; border-radius: ${radii.control}px; }
  blockquote { color: ${colors.accentInk}; background: ${colors.accentSoft}; }
  blockquote a { color: inherit; }
  pre { white-space: pre-wrap; background: ${colors.neutral}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px 8px 8px 0; border-bottom: 1px solid ${colors.line}; vertical-align: top; }
  th:not([align]) { text-align: left; }
  hr { margin: 1.4rem 0; border: 0; border-top: 1px solid ${colors.line}; }
  body > :first-child, blockquote > :first-child { margin-top: 0; }
  body > :last-child, blockquote > :last-child { margin-bottom: 0; }
`;

/** An article as a document that may run no script and load nothing but the app's fonts. */
export const articlePage = (markdown: string, look: Look): string =>
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src ${look.pageFonts.origin}; base-uri 'none'; form-action 'none'">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${styleSheet(look)}</style>
</head>
<body>${markdownToHtml(markdown)}</body>
</html>`;
