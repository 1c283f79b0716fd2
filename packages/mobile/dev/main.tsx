// The browser preview's entry point: hands stand-ins for the device features to <App>.
import '@fontsource-variable/inter';
import './preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../src/App';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { enableFontScaling } from './fontScale';

declare const __API_URL__: string;

// The bottom sheet calls currentlyFocusedInput, which react-native-web names currentlyFocusedField.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

enableFontScaling();

createRoot(document.getElementById('root')!).render(
  <App
    deviceAdapters={createPreviewAdapters(__API_URL__)}
    apiUrl={__API_URL__}
  />
);
