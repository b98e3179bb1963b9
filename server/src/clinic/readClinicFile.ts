import {
  type Document,
  isNode,
  isScalar,
  LineCounter,
  parseDocument,
  visit,
} from 'yaml';
import { type ClinicFile, clinicFile } from './clinicFile';

const MAX_FILE_LENGTH = 1_000_000;

/** "Chat_Hours" and "chat-hours" both mean "chat hours". */
const settingName = (key: unknown) =>
  String(key)
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ')
    .trim();

/** Where a value starts or, for one that is missing, where its section does. */
const offsetOf = (document: Document, path: PropertyKey[]): number => {
  const node = document.getIn(path, true);
  if (isNode(node) && node.range) {
    return node.range[0];
  }
  return path.length > 0 ? offsetOf(document, path.slice(0, -1)) : 0;
};

/** Reads a clinic file, or throws with the line and cause of each mistake. */
export const readClinicFile = (source: string): ClinicFile => {
  if (source.length > MAX_FILE_LENGTH || /[\0\uFFFD]/.test(source)) {
    throw new Error('A clinic file is text saved as UTF-8, of at most 1 MB.');
  }

  const text = source.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
  const lineCounter = new LineCounter();
  const lineAt = (offset: number) =>
    `Line ${lineCounter.linePos(offset).line || 1}`;
  // With the failsafe schema every value is text, so YAML itself reinterprets nothing.
  const document = parseDocument(text, {
    schema: 'failsafe',
    lineCounter,
    prettyErrors: false,
    uniqueKeys: (a, b) => settingName(a) === settingName(b),
  });
  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new Error(
      `${lineAt(syntaxError.pos[0])}: ${syntaxError.message}. Check the indentation, and put text that has a colon in quotes.`,
    );
  }

  visit(document, {
    // "Suite #2" would silently lose its number.
    Scalar: (_index, { comment, range }) => {
      if (comment && range && /^\d/.test(comment)) {
        throw new Error(
          `${lineAt(range[0])}: YAML would drop "#${comment}" as a comment. Put the whole text in quotes.`,
        );
      }
    },
    Pair: (_index, { key }) => {
      if (isScalar(key)) {
        key.value = settingName(key);
      }
    },
  });

  const result = clinicFile.safeParse(document.toJS());
  if (result.success) {
    return result.data;
  }

  const mistakes = result.error.issues.map(issue => {
    const path =
      issue.code === 'unrecognized_keys'
        ? [...issue.path, issue.keys[0]]
        : issue.path;
    const place = [
      lineAt(offsetOf(document, path)),
      ...path.filter(step => typeof step === 'string'),
    ];
    return `${place.join(', ')}: ${issue.message}`;
  });
  throw new Error(mistakes.join('\n'));
};
