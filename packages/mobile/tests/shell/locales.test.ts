// The German texts interpolate the same values as the English ones. tsc checks the keys.
import { de } from '../../src/locales/de';
import { en } from '../../src/locales/en';

function listPlaceholders(texts: object | string, path = ''): string[] {
  if (typeof texts === 'string') {
    return (texts.match(/{{.+?}}/g) ?? []).map(
      placeholder => `${path} ${placeholder}`
    );
  }
  return Object.entries(texts).flatMap(([key, value]) =>
    listPlaceholders(value, `${path}.${key}`)
  );
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});
