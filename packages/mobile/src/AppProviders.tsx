// Everything that screens need around them: adapters, store, translations, theme and safe areas.
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import {
  DeviceAdaptersProvider,
  useDeviceAdapters,
  type DeviceAdapters,
} from './adapters';
import { useConnectionMonitor } from './hooks/common/useConnectionMonitor';
import { useSettings } from './hooks/common/useSettings';
import { createI18n, resolveLanguage } from './locales';
import { createStore } from './store';
import { darkTheme, lightTheme, ThemeContext } from './theme';

export interface AppProps {
  deviceAdapters: DeviceAdapters;
  apiUrl: string;
}

function createRuntime({ deviceAdapters, apiUrl }: AppProps) {
  const i18n = createI18n(resolveLanguage(deviceAdapters.getLanguageTag()));
  const store = createStore({ apiUrl, deviceAdapters, i18n });
  return { i18n, store, persistor: persistStore(store) };
}

function SettingsProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const { getLanguageTag, setColorScheme } = useDeviceAdapters();
  const settings = useSettings();
  const systemScheme = useColorScheme();
  const isDark =
    (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const language =
    settings.language === 'system'
      ? resolveLanguage(getLanguageTag())
      : settings.language;

  useConnectionMonitor();
  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);
  useEffect(
    () => setColorScheme(settings.theme),
    [settings.theme, setColorScheme]
  );

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function AppProviders({
  children,
  ...appProps
}: AppProps & { children: ReactNode }) {
  const [{ i18n, store, persistor }] = useState(() => createRuntime(appProps));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider
        initialMetrics={appProps.deviceAdapters.safeAreaMetrics}
      >
        <DeviceAdaptersProvider deviceAdapters={appProps.deviceAdapters}>
          <I18nextProvider i18n={i18n}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <SettingsProvider>{children}</SettingsProvider>
              </PersistGate>
            </Provider>
          </I18nextProvider>
        </DeviceAdaptersProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
