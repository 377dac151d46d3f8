import { LANGUAGES, loadStrings } from '@/src/infrastructure/localization/languages';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const textsOf = (language) => flatten(loadStrings[language]());

const placeholdersByKey = (language) =>
  Object.fromEntries(textsOf(language).map(([key, text]) => [key, [...new Set(text.match(/%\{\w+\}/g))].sort()]));

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has exactly the keys and placeholders of English',
  (language) => {
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
  },
);

test.each(LANGUAGES)('%s has no empty text and no mistyped placeholder', (language) => {
  const broken = textsOf(language).filter(([, text]) => !text.trim() || /[{}]/.test(text.replace(/%\{\w+\}/g, '')));
  expect(broken).toEqual([]);
});
