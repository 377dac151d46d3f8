import { and, or } from 'drizzle-orm/sql/expressions';
import { sql as raw, type SQL, type SQLWrapper } from 'drizzle-orm/sql/sql';

const replacing = (text: SQL, replacements: [string, string][]) =>
  replacements.reduce((result, [from, to]) => raw`replace(${result}, ${from}, ${to})`, text);

const dropping = (characters: string) => [...characters].map((character): [string, string] => [character, '']);

const joined = (columns: SQLWrapper[]) => raw`concat_ws('|', ${raw.join(columns, raw`, `)})`;

/** Plates and numbers, whose spaces and dots are as arbitrary as their dashes. */
export const codes = (...columns: SQLWrapper[]) => replacing(joined(columns), dropping(' ./()–·'));

/** Accents that arrive apart from their letter, as in text from a Mac's files. */
const LOOSE_ACCENTS = '\u0300\u0301\u0302\u0303\u0306\u0307\u0308\u030a\u030c\u0327';

/** The columns as one text to match. */
export function searchable(...columns: SQLWrapper[]): SQL {
  const text = joined(columns);
  const plain = replacing(text, [...dropping(`’${LOOSE_ACCENTS}`), ['ß', 'ss']]);
  // Most text is ASCII, and skips those replacements.
  return replacing(raw`iif(${text} glob '*[^ -~]*', ${plain}, ${text})`, dropping("-'"));
}

/** Every word is in the record's own text, or some are and the rest are in its context, as in "civic oil". */
export function matching(patterns: string[], own: SQL, inContext?: (pattern: string) => SQL) {
  const inOwn = (pattern: string) => raw`${own} glob ${pattern}`;
  if (!inContext || patterns.length === 1) return and(...patterns.map(inOwn));
  // The first test is the cheap one, and given the rest it implies the second.
  const someInOwn = or(raw`not ${and(...patterns.map(inContext))}`, ...patterns.map(inOwn));
  return and(...patterns.map((pattern) => or(inContext(pattern), inOwn(pattern))), someInOwn);
}
