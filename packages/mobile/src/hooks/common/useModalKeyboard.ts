// Opens the keyboard for a modal's `autoFocus` input. On Android the input asks for it
// before the modal's window has the focus, and the system ignores that request.
import { useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

/** React Native has no event for the focus of a modal's window. */
const WINDOW_FOCUS_DELAY_MS = 200;

function refocusInput(): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (input && !Keyboard.isVisible()) {
    // `focus` does nothing for the focused input.
    input.blur();
    input.focus();
  }
}

/** Returns props for the Modal. */
export function useModalKeyboard(): { onShow: () => void } {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return {
    onShow() {
      if (Platform.OS === 'android') {
        timer.current = setTimeout(refocusInput, WINDOW_FOCUS_DELAY_MS);
      }
    },
  };
}
