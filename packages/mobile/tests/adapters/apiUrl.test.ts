// Validation of the compiled-in API address.
import { parseApiUrl } from '../../src/config/apiUrl';

test('spaces and a trailing slash are removed', () => {
  expect(
    parseApiUrl(' https://api.pendlo.example/ ', { allowsCleartext: false })
  ).toBe('https://api.pendlo.example');
});

test('a debug build accepts http', () => {
  expect(parseApiUrl('http://127.0.0.1:8000', { allowsCleartext: true })).toBe(
    'http://127.0.0.1:8000'
  );
});

test('a release build rejects http', () => {
  expect(() =>
    parseApiUrl('http://127.0.0.1:8000', { allowsCleartext: false })
  ).toThrow('must use https');
});

test.each([undefined, '', 'api.pendlo.example'])(
  'the error for %p names the setting',
  value => {
    expect(() => parseApiUrl(value, { allowsCleartext: true })).toThrow(
      'API_URL in packages/mobile/.env'
    );
  }
);
