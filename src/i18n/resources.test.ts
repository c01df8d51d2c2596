import { LANGUAGES } from '../domain/preferences/Language';
import { DEFAULT_LOCALES } from './languages';
import { RESOURCES } from './resources';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message = '') {
  return [...new Set(message.match(/(?<=\{\{)\w+/g))].sort();
}

const ENGLISH_MESSAGES = new Map(flattenMessages(RESOURCES.en.translation));

describe.each(LANGUAGES)('language %s', (language) => {
  const messages = flattenMessages(RESOURCES[language].translation);

  it('has the English keys, with each plural form that it needs', () => {
    const { pluralCategories } = new Intl.PluralRules(DEFAULT_LOCALES[language]).resolvedOptions();
    const expectedKeys = [...ENGLISH_MESSAGES.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the English placeholders in every message', () => {
    const mismatches = messages.filter(([key, message]) => {
      const englishMessage = ENGLISH_MESSAGES.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(message).join() !== listPlaceholders(englishMessage).join();
    });

    expect(mismatches).toEqual([]);
  });
});
