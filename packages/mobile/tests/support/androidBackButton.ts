// Android's back button, dispatched as the platform does: newest listener first, until one handles it.
import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

afterEach(() => jest.restoreAllMocks());

/** Call before rendering. Returns the function that presses the button. */
export function simulateAndroidBackButton(): () => void {
  const listeners = new Set<() => boolean | null | undefined>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () =>
    act(() => {
      [...listeners].reverse().some(listener => listener());
    });
}
