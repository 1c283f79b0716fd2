// A lucide icon with the app's stroke width and a theme colour.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export type IconComponent = LucideIcon;

export interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** A colour from outside the theme, such as a feed's line colour. Overrides `color`. */
  hexColor?: string;
  filled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  hexColor,
  filled,
}: IconProps) {
  const { colors } = useTheme();
  const strokeColor = hexColor ?? colors[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={strokeColor}
        fill={filled ? strokeColor : 'none'}
        strokeWidth={2}
      />
    </View>
  );
}
