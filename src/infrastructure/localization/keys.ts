import type { en } from './locales/en';

export type Strings = typeof en;

type Plural = { one: string; other: string };

type Paths<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string | Plural ? Name : `${Name}.${Paths<Tree[Name]>}`;
}[keyof Tree & string];

export type StringKey = Paths<Strings>;

export type Translate = (key: StringKey, values?: Record<string, string | number>) => string;
