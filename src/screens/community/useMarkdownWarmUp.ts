import { useEffect } from 'react';
import { markdownToHtml } from '../common/articles/markdownToHtml';

const SAMPLE =
  'It’s text.\n\n## Heading\n\n- **One** item\n- Two\n\n> A **warning**';
const AFTER_FIRST_DRAW_MS = 150;

/** The first conversion compiles marked's patterns and is many times slower. This gets it done before an article is tapped. */
export const useMarkdownWarmUp = () =>
  useEffect(() => {
    const timer = setTimeout(() => markdownToHtml(SAMPLE), AFTER_FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
