import {createI18n} from './createI18n';
import {englishCatalog} from './en/catalog';
import {koreanCatalog} from './ko/catalog';

function flattenMessages(
  messages: object,
  keyPrefix = '',
): [key: string, message: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalog: object) {
  return Object.fromEntries(
    flattenMessages(catalog)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, message]) => [key, message.match(/{{.+?}}/g)?.sort()]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(koreanCatalog)).toStrictEqual(
    getPlaceholdersByKey(englishCatalog),
  );
});

describe('without Intl.PluralRules, as on a phone', () => {
  beforeEach(() => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['en', 1, '1 brand block'],
    ['en', 2, '2 brand blocks'],
    ['ko', 1, '브랜드 문구 1개'],
    ['ko', 2, '브랜드 문구 2개'],
  ] as const)(
    'formats a count in %s of %i as "%s"',
    (language, count, expected) => {
      expect(createI18n(language).t('blocks.count', {count})).toBe(expected);
    },
  );
});
