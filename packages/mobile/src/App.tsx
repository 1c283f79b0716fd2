// The app's root component. The entry point supplies the device adapters and the API address.
import { AppProviders, type AppProps } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <ThemedNavigationContainer>
        <RootNavigator />
      </ThemedNavigationContainer>
    </AppProviders>
  );
}
