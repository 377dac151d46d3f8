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

/** Works out a text once for a row, however often the expression mentions it. */
const given = (text: SQL, expression: (text: SQL) => SQL | undefined) =>
  raw`(select ${expression(raw`given`)} from (select ${text} as given))`;

/** The columns as one text to match. Most text is ASCII, and skips the longer list of replacements. */
export const searchable = (...columns: SQLWrapper[]): SQL =>
  given(replacing(joined(columns), dropping("-'")), (text) => {
    const plain = replacing(text, [...dropping(`’${LOOSE_ACCENTS}`), ['ß', 'ss']]);
    return raw`iif(length(${text}) = octet_length(${text}), ${text}, ${plain})`;
  });

/** Every word is in the record's own text, or some are and the rest are in its context, as in "civic oil". */
export const matching = (patterns: string[], own: SQL, inContext?: (pattern: string) => SQL): SQL =>
  given(own, (text) => {
    const inOwn = (pattern: string) => raw`${text} glob ${pattern}`;
    return and(...patterns.map((pattern) => or(inContext?.(pattern), inOwn(pattern))), or(...patterns.map(inOwn)));
  });
