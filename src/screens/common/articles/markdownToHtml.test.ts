import fc from 'fast-check';
import { markdownToHtml } from './markdownToHtml';

test('headings, emphasis and lists are formatted', () => {
  expect(markdownToHtml('## Try\n\n- **Heat**')).toBe(
    '<h2>Try</h2>\n<ul>\n<li><strong>Heat</strong></li>\n</ul>\n',
  );
});

test.each([
  ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
  ['<img src=x onerror=go()>', '&lt;img src=x onerror=go()&gt;'],
  ['A <code><b onclick=go()>', 'A &lt;code&gt;&lt;b onclick=go()&gt;'],
])('the HTML %s stays text', (markdown, text) => {
  expect(markdownToHtml(markdown)).toBe(`<p>${text}</p>\n`);
});

test.each([
  '[Tap](javascript:alert(1))',
  '[Tap](JaVaScRiPt:alert(1))',
  '[Tap](&#106;avascript:alert(1))',
  '[Tap][1]\n\n[1]: javascript:alert(1)',
  '[Tap](data:text/html,hello)',
  '[Tap](http://health.invalid)',
  '[Tap](//health.invalid)',
])('the link %j becomes its words', markdown => {
  expect(markdownToHtml(markdown)).toBe('<p>Tap</p>\n');
});

test.each([
  'https://health.invalid/iron',
  'mailto:a@clinic.invalid',
  'tel:988',
])('a link to %s is kept', url => {
  expect(markdownToHtml(`[Tap](${url})`)).toContain(`<a href="${url}">`);
});

test('a remote image becomes its description', () => {
  expect(markdownToHtml('![A chart](https://health.invalid/a.png)')).toBe(
    '<p>A chart</p>\n',
  );
});

test('text nested too deeply to format is shown as it was typed', () => {
  expect(markdownToHtml('>'.repeat(20_000))).toContain('&gt;'.repeat(20_000));
});

test('no mix of Markdown and HTML makes a script, an image or an unvetted link', () => {
  const html = ['<script>', '</script>', '<img src=x onerror=go()>', '<pre>'];
  const marks = ['<!--', '[', '![', '](', ')', '<', '>', '"', '`', '*', '\\'];
  const lineStarts = ['\n', '\n\n', '> ', '- '];
  const urls = [' javascript:go()', 'https://a.invalid'];
  const pieces = fc.constantFrom(...html, ...marks, ...lineStarts, ...urls);

  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 16, size: 'max' }), parts => {
      expect(markdownToHtml(parts.join(''))).not.toMatch(
        /<(script|img|!--|a (?!href="https:\/\/[^"]*"( title="[^"]*")?>))/,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
