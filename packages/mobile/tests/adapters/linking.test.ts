// The native linking adapter, against React Native's mock.
import { Linking, Platform } from 'react-native';

import { linking } from '../../src/adapters/native/linking';

test.each([
  ['ios', 'https://maps.apple.com/?daddr=48.3,14.29&dirflg=d'],
  ['android', 'geo:48.3,14.29?q=48.3,14.29'],
])('navigation on %s opens %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await linking.openNavigationApp({ lat: 48.3, lon: 14.29 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('a deep link reaches its listener as a URL', () => {
  const listener = jest.fn();
  linking.subscribeToUrls(listener);

  jest
    .mocked(Linking.addEventListener)
    .mock.lastCall[1]({ url: 'pendlo://sign-in' });

  expect(listener).toHaveBeenCalledWith('pendlo://sign-in');
});
