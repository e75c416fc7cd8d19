import { en } from './en';
import { ru } from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`)
  );
}

function listKeysWithoutPluralSuffix(translations) {
  return new Set(listKeys(translations).map((key) => key.replace(PLURAL_SUFFIX, '')));
}

test('Russian has the same keys as English', () => {
  expect(listKeysWithoutPluralSuffix(ru)).toEqual(listKeysWithoutPluralSuffix(en));
});

test('every Russian plural has the forms one, few and many', () => {
  const expectedKeys = listKeys(en)
    .filter((key) => key.endsWith('_one'))
    .flatMap((key) => ['_one', '_few', '_many'].map((form) => key.replace(PLURAL_SUFFIX, form)));

  expect(listKeys(ru)).toEqual(expect.arrayContaining(expectedKeys));
});

test('each error code is translated in one topic', () => {
  const codes = Object.values(en).flatMap((topic) => Object.keys(topic.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
