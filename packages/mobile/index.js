// The phone's entry point: hands the native adapters and the API address to <App>.
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { App } from './src/App';
import { parseApiUrl } from './src/config/apiUrl';

const apiUrl = parseApiUrl(Config.API_URL, { allowsCleartext: __DEV__ });
// Created outside React: Android delivers notification events without a mounted app.
const deviceAdapters = createNativeAdapters();

function Root() {
  return <App deviceAdapters={deviceAdapters} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
