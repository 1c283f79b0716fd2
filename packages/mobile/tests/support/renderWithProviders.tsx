// Renders the whole app or one component with test adapters and a fake HTTP layer.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import type { ReactElement } from 'react';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import { useSession } from '../../src/hooks/account/useSession';
import { ThemedNavigationContainer } from '../../src/navigation/ThemedNavigationContainer';
import { client } from '../../src/services/generated/client.gen';
import { createTestAdapters } from './createTestAdapters';
import { HOME_PLACE, TEST_USER, WORK_PLACE } from './userFixtures';

// The real sheet needs native view handles, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

type AdapterOptions = Parameters<typeof createTestAdapters>[0];

export const API_URL = 'http://api.test';
const SESSION_TOKEN = 'test-session-token';
/** Tuesday morning. Timers are fake: `findBy` and `waitFor` advance them. */
export const NOW = '2026-10-13T07:00:00+02:00';

/** Register replies by path before rendering. Anything else answers 404. */
export const fakeApi = new MockAdapter(client.instance);

// The generated client appends the query string and the base address to `url` itself.
client.instance.interceptors.request.use(config => {
  const url = new URL(config.url ?? '', API_URL);
  return {
    ...config,
    url: url.pathname,
    params: { ...config.params, ...Object.fromEntries(url.searchParams) },
  };
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  fakeApi.reset();
  fakeApi.onGet('/me').reply(200, TEST_USER);
  fakeApi.onGet('/places').reply(200, [HOME_PLACE, WORK_PLACE]);
});

/** Returns the recorded requests to `path`, with `params`, `headers` and `data`. */
export function getRequests(path: string) {
  return fakeApi.history.filter(request => request.url === path);
}

export function buildErrorBody(code: string, field?: string) {
  return {
    code,
    message: code,
    fields: field ? [{ field, code, message: code }] : [],
  };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderSignedIn(
  createElement: (props: Parameters<typeof App>[0]) => ReactElement,
  options: AdapterOptions
) {
  const deviceAdapters = createTestAdapters({
    sessionToken: SESSION_TOKEN,
    ...options,
  });
  render(createElement({ deviceAdapters, apiUrl: API_URL }));
  await advanceTime(0);
  return deviceAdapters;
}

/** Renders the app, signed in unless `sessionToken` is undefined. Returns the test adapters. */
export function renderApp(options: AdapterOptions = {}) {
  return renderSignedIn(props => <App {...props} />, options);
}

const Stack = createNativeStackNavigator();

function SingleScreen({ children }: { children: ReactElement }) {
  return (
    useSession().isRestored && (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => children}</Stack.Screen>
      </Stack.Navigator>
    )
  );
}

/** Renders `element` as the only screen. Returns the test adapters. */
export function renderWithProviders(
  element: ReactElement,
  options: AdapterOptions = {}
) {
  return renderSignedIn(
    props => (
      <AppProviders {...props}>
        <ThemedNavigationContainer>
          <SingleScreen>{element}</SingleScreen>
        </ThemedNavigationContainer>
      </AppProviders>
    ),
    options
  );
}
