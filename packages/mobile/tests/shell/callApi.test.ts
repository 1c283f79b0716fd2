// Credentials, failures and the server clock in API calls.
import { createI18n } from '../../src/locales';
import { profileApi } from '../../src/services/profileApi';
import { getServerTime } from '../../src/services/serverClock';
import { createStore } from '../../src/store';
import { selectIsOffline } from '../../src/store/connectionSlice';
import { recentPlaceAdded } from '../../src/store/recentPlacesSlice';
import { signedIn } from '../../src/store/sessionSlice';
import { createTestAdapters } from '../support/createTestAdapters';
import {
  API_URL,
  buildErrorBody,
  fakeApi,
  getRequests,
} from '../support/renderWithProviders';
import { HOME_PLACE, TEST_USER } from '../support/userFixtures';

function createSignedInStore(deviceAdapters = createTestAdapters()) {
  const store = createStore({
    apiUrl: API_URL,
    deviceAdapters,
    i18n: createI18n('de'),
  });
  store.dispatch(signedIn('first-token'));
  return {
    ...store,
    loadProfile: () =>
      store.dispatch(profileApi.endpoints.getProfile.initiate()),
  };
}

it('sends the token and the language', async () => {
  await createSignedInStore().loadProfile();

  expect(getRequests('/me')[0]?.headers).toMatchObject({
    Authorization: 'Bearer first-token',
    'Accept-Language': 'de',
  });
});

it.each([
  ['a refusal', 409, buildErrorBody('offer_full'), 'offer_full', false],
  [
    'a 503 from the API',
    503,
    buildErrorBody('region_unavailable'),
    'region_unavailable',
    false,
  ],
  ['a 502 from a proxy', 502, '<html>', 'network_error', true],
  [
    'a response that breaks the schema',
    200,
    { id: 1 },
    'unexpected_error',
    false,
  ],
])(
  'classifies %s',
  async (_description, status, body, expectedCode, expectedIsOffline) => {
    fakeApi.onGet('/me').reply(status, body);
    const store = createSignedInStore();

    const { error } = await store.loadProfile();

    expect(error).toMatchObject({ code: expectedCode });
    expect(selectIsOffline(store.getState())).toBe(expectedIsOffline);
  }
);

it('treats a timeout as offline', async () => {
  fakeApi.onGet('/me').timeout();
  const store = createSignedInStore();

  await store.loadProfile();

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('signs out and drops the user data on 401', async () => {
  fakeApi.onGet('/me').reply(401, buildErrorBody('not_authenticated'));
  const store = createSignedInStore();
  store.dispatch(
    recentPlaceAdded({ ...HOME_PLACE, kind: 'address', name: 'Dornach' })
  );

  await store.loadProfile();

  expect(store.getState()).toMatchObject({
    session: { token: null },
    recentPlaces: [],
  });
});

it('ignores a 401 for an earlier session', async () => {
  const store = createSignedInStore();
  fakeApi.onGet('/me').reply(() => {
    store.dispatch(signedIn('second-token'));
    return [401, buildErrorBody('not_authenticated')];
  });

  await store.loadProfile();

  expect(store.getState().session.token).toBe('second-token');
});

it('cancels an earlier user’s reminders at sign-in', () => {
  const deviceAdapters = createTestAdapters();

  createSignedInStore(deviceAdapters);

  expect(deviceAdapters.notifications.cancelAll).toHaveBeenCalled();
});

it('does not set the clock back by a response that was delivered late', async () => {
  const date = new Date(getServerTime()).toUTCString();
  fakeApi.onGet('/me').reply(() => {
    jest.setSystemTime(Date.now() + 600_000);
    return [200, TEST_USER, { date }];
  });

  await createSignedInStore().loadProfile();

  expect(getServerTime()).toBe(Date.parse(date) + 600_000);
});

it('corrects the clock by the Date header', async () => {
  fakeApi
    .onGet('/me')
    .reply(200, TEST_USER, { date: 'Tue, 13 Oct 2026 05:10:00 GMT' });

  await createSignedInStore().loadProfile();

  expect(getServerTime()).toBe(Date.parse('2026-10-13T07:10:00+02:00'));
});
