// An icon beside a text, which grows with the system's text size.
import { useWindowDimensions } from 'react-native';
import { Icon, type IconProps } from './Icon';

const MAX_ICON_SCALE = 1.5;

export function InlineIcon({
  size,
  ...iconProps
}: IconProps & { size: number }) {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
  return <Icon {...iconProps} size={size * scale} />;
}
