import { escapeUTF8 } from 'entities';

/** HTML that is safe to send. Only `markup` makes it. */
export interface Markup {
  html: string;
}

type Part = Markup | string | number | null | undefined | Part[];

const toHtml = (part: Part): string => {
  if (part === null || part === undefined) {
    return '';
  }
  if (Array.isArray(part)) {
    return part.reduce<string>((html, item) => html + toHtml(item), '');
  }
  return typeof part === 'object' ? part.html : escapeUTF8(String(part));
};

/** A template tag that escapes every value put into it, apart from other markup. */
export const markup = (
  texts: TemplateStringsArray,
  ...parts: Part[]
): Markup => ({
  html: texts.reduce(
    (html, text, index) => html + toHtml(parts[index - 1]) + text,
  ),
});
