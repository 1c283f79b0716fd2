// Opens the system browser and the navigation app, and receives pendlo:// links.
import { Linking, Platform } from 'react-native';

import type { LinkingAdapter } from '../types';

export const linking: LinkingAdapter = {
  urlPrefix: 'pendlo://',
  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  },
  openNavigationApp: ({ lat, lon }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`
        : `geo:${lat},${lon}?q=${lat},${lon}`
    ),
  openAppSettings: () => Linking.openSettings(),
};
