// Sign-in: starting it, the deep link back, its failures, and the end of a session.
import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../../src/App';
import {
  createMemoryStorage,
  createTestAdapters,
} from '../support/createTestAdapters';
import {
  advanceTime,
  buildErrorBody,
  fakeApi,
  getRequests,
  renderApp,
  API_URL,
} from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';
import { TEST_USER } from '../support/userFixtures';
import { enterText, getJsonBodies } from './actions';

const AUTHORIZATION_URL = 'http://api.test/auth/authorize?request=1';
const CODE_LINK = 'pendlo://auth/callback?code=the-code';

beforeEach(() => {
  fakeApi.onPost('/auth/requests').reply(201, {
    authorizationUrl: AUTHORIZATION_URL,
    verifier: 'the-verifier',
  });
  fakeApi
    .onPost('/auth/token')
    .reply(200, { token: 'new-token', user: TEST_USER });
});

async function startSignIn(email = 'anna@stahl.example') {
  const adapters = await renderApp({ sessionToken: undefined });
  await enterText('Work e-mail', email);
  await pressButton('Continue with company login');
  return adapters;
}

test('opens the company login for an address with capitals and spaces', async () => {
  const { linking } = await startSignIn(' Anna@Stahl. example ');

  expect(getJsonBodies('post', '/auth/requests')).toEqual([
    { email: 'anna@stahl.example', redirectUri: 'pendlo://auth/callback' },
  ]);
  expect(linking.openUrl).toHaveBeenCalledWith(AUTHORIZATION_URL);
});

test('refuses text that is no e-mail address without a request', async () => {
  await startSignIn('anna');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your work e-mail/);
  expect(getRequests('/auth/requests')).toEqual([]);
});

test('redeems the deep link’s code and keeps only the token in the keychain', async () => {
  const { openDeepLink, tokenStorage } = await startSignIn();

  act(() => openDeepLink(CODE_LINK));

  expect(await screen.findByTestId('tab-Plan')).toBeOnTheScreen();
  expect(getJsonBodies('post', '/auth/token')).toEqual([
    { code: 'the-code', verifier: 'the-verifier' },
  ]);
  expect([...tokenStorage.values]).toEqual([['sessionToken', 'new-token']]);
});

test('completes the sign-in when the deep link launches the app', async () => {
  const deviceAdapters = {
    ...createTestAdapters({ initialUrl: CODE_LINK }),
    tokenStorage: createMemoryStorage({ signInVerifier: 'the-verifier' }),
  };

  render(<App deviceAdapters={deviceAdapters} apiUrl={API_URL} />);

  expect(await screen.findByTestId('tab-Plan')).toBeOnTheScreen();
});

test('ignores a code link when no sign-in was started', async () => {
  await renderApp({ sessionToken: undefined, initialUrl: CODE_LINK });
  await advanceTime(1000);

  expect(getRequests('/auth/token')).toEqual([]);
});

test('fills in the address of an invitation link', async () => {
  await renderApp({
    sessionToken: undefined,
    initialUrl: 'pendlo://sign-in?email=nina%40chemie.example',
  });

  expect(
    await screen.findByDisplayValue('nina@chemie.example')
  ).toBeOnTheScreen();
});

test('explains an unknown domain', async () => {
  fakeApi
    .onPost('/auth/requests')
    .reply(400, buildErrorBody('unknown_domain', 'email'));

  await startSignIn();

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t use Pendlo yet/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('offers a retry when the server is unreachable', async () => {
  fakeApi.onPost('/auth/requests').networkError();
  await startSignIn();

  await pressButton('Retry');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be reached/);
  expect(getRequests('/auth/requests')).toHaveLength(2);
});

test('explains a login that was cancelled at the provider', async () => {
  const { openDeepLink } = await startSignIn();

  act(() => openDeepLink('pendlo://auth/callback?error=sign_in_cancelled'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/cancelled/);
});

test('treats a return without a deep link as cancelled', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  addListener.mockClear();
  await startSignIn();
  const changeAppState = (status: AppStateStatus) =>
    act(() =>
      addListener.mock.calls.forEach(([, listener]) => listener(status))
    );

  changeAppState('background');
  changeAppState('active');
  await advanceTime(1000);

  expect(screen.getByRole('alert')).toHaveTextContent(/cancelled/);
});

test('a 401 signs the user out and says why', async () => {
  fakeApi.onGet('/me').reply(401, buildErrorBody('authentication_failed'));

  const { tokenStorage } = await renderApp();

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(tokenStorage.values.size).toBe(0);
});
