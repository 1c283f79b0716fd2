// Code that depends on globals in which a phone differs from Node.
import { URLSearchParams as NativeSearchParams } from 'react-native/Libraries/Blob/URLSearchParams';
import { parseQuery } from '../../src/helpers/queryString';
import { createI18n } from '../../src/locales';

afterEach(() => jest.restoreAllMocks());

describe('with React Native’s URLSearchParams', () => {
  beforeEach(() => {
    jest
      .spyOn(globalThis, 'URLSearchParams')
      .mockImplementation(query => new NativeSearchParams(query));
  });

  it('reads an encoded parameter of a deep link', () => {
    const query = parseQuery('pendlo://sign-in?email=a%2Bb%40stahl.example#x');

    expect(query.get('email')).toBe('a+b@stahl.example');
  });

  it('reads no parameter from a truncated deep link', () => {
    expect(parseQuery('pendlo://sign-in?email=anna%4').get('email')).toBeNull();
  });
});

it.each([
  [1, '1 transfer'],
  [2, '2 transfers'],
])(
  'pluralises %d without Intl.PluralRules, as on Hermes',
  (count, expected) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(createI18n('en').t('plan.transfers', { count })).toBe(expected);
  }
);
