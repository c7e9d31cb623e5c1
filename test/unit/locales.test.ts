import { flattenObject, mapValues } from 'es-toolkit';
import { REFUSALS } from '../../domain/common/refusal';
import en from '../../src/i18n/locales/en.json';
import ko from '../../src/i18n/locales/ko.json';

const placeholders = locale =>
  mapValues(flattenObject(locale), text =>
    (text.match(/{{\w+}}/g) ?? []).sort(),
  );

test('English and Korean have the same strings, with the same placeholders', () => {
  expect(placeholders(ko)).toEqual(placeholders(en));
});

test('every Korean string is translated', () => {
  const untranslated = Object.entries(flattenObject(ko)).filter(
    ([, text]) =>
      !/[가-힣]/.test(text) && /[a-z]{4}/.test(text.replace(/{{\w+}}/g, '')),
  );
  expect(untranslated.map(([key]) => key)).toEqual([
    'languages.en',
    'auth.product',
  ]);
});

test('every refusal has a sentence', () => {
  expect(Object.keys(en.errors).sort()).toEqual(
    [...Object.keys(REFUSALS), 'unknown'].sort(),
  );
});
