// Text in one of the theme's variants and colours.
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, for times and countdowns. */
  tabular?: boolean;
  centered?: boolean;
  struckThrough?: boolean;
}

const MUTED_VARIANTS: TextVariant[] = ['section', 'secondary', 'caption'];
// As on iOS, large variants grow less than body text, but stay larger than it.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: MAX_HEADING_FONT_SCALE,
  title: 1.7,
};

export function Text({
  variant = 'body',
  color = MUTED_VARIANTS.includes(variant) ? 'secondaryText' : 'text',
  tabular,
  centered,
  struckThrough,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        struckThrough && styles.struckThrough,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
});
