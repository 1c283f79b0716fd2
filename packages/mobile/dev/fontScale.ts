// Simulates the system's text size, which react-native-web fixes at 100%.
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

let currentFontScale = 1;

function useScaledProps(props: TextProps): TextProps {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  if (scale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Call before the first render, so that its listener runs before those of the components. */
export function enableFontScaling(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentFontScale;
  });
  const components = [Text, TextInput] as unknown as ForwardRefComponent[];
  for (const component of components) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      return render(useScaledProps(props), ref);
    };
  }
}

export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
