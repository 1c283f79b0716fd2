// Keeps the focused input in view in a ScrollView that the keyboard has shortened.
// iOS does not do so for a multiline input.
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room for the error message or the counter below the input. */
const BOTTOM_MARGIN = 32;

function scrollToFocusedInput(scrollView: ScrollView | null): void {
  if (!scrollView || !Keyboard.isVisible()) {
    return;
  }
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const distance = Math.min(
    inputRect.bottom + BOTTOM_MARGIN - viewportRect.bottom,
    inputRect.top - viewportRect.top
  );
  if (distance > 0) {
    scrollView.scrollTo({ y: viewport.scrollTop + distance });
  }
}

/** Returns props for the ScrollView. */
export function useScrollToFocusedInput() {
  const ref = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(ref.current)
    );
    return () => subscription.remove();
  }, []);
  return { ref, onContentSizeChange: () => scrollToFocusedInput(ref.current) };
}
