// The keychain adapter, against an in-memory mock of its library.
import { tokenStorage } from '../../src/adapters/native/tokenStorage';

const mockCredentialsByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) =>
    mockCredentialsByService.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    mockCredentialsByService.set(service, { username, password }),
  resetGenericPassword: async ({ service }) =>
    mockCredentialsByService.delete(service),
}));

beforeEach(() => mockCredentialsByService.clear());

test('a missing secret is null', async () => {
  expect(await tokenStorage.getItem('sessionToken')).toBeNull();
});

test('removing one secret keeps the other', async () => {
  await tokenStorage.setItem('sessionToken', 'token');
  await tokenStorage.setItem('signInVerifier', 'verifier');

  await tokenStorage.removeItem('signInVerifier');

  expect(await tokenStorage.getItem('sessionToken')).toBe('token');
  expect(await tokenStorage.getItem('signInVerifier')).toBeNull();
});
