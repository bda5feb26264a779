import {createI18n} from './createI18n';
import {en} from './locales/en/en';
import {ja} from './locales/ja/ja';

function listPlaceholders(dictionary, keyPrefix = '') {
  return Object.entries(dictionary)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? (value.match(/{{.+?}}/g) ?? []).map((placeholder) => `${keyPrefix}${key} ${placeholder}`)
        : listPlaceholders(value, `${keyPrefix}${key}.`),
    )
    .sort();
}

test.each(['22%', 'i>3', "O'Hara", '{{count}}', '{{date}}', '$t(common.save)', '$&'])(
  'interpolates the name %s as text',
  (name) => {
    const message = createI18n('en').t('records.deleteDialog.message', {photos: '1 photo', name, date: 'Dec 5'});

    expect(message).toBe(`1 photo with ${name} on Dec 5 will be removed from your log and stats.`);
  },
);

test.each([
  ['en', 1, '1 photo'],
  ['en', 12345, '12,345 photos'],
  ['ja', 1, '1枚'],
])('pluralizes in %s for %i', (language, count, expectedText) => {
  expect(createI18n(language).t('common.photoCount', {count})).toBe(expectedText);
});

test('uses the same placeholders in Japanese as in English', () => {
  expect(listPlaceholders(ja)).toEqual(listPlaceholders(en));
});
