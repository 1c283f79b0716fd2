// An icon beside a text, which grows with the system's text size.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../theme';
import { Icon, type IconProps } from './Icon';

interface InlineIconProps extends IconProps {
  size: number;
  /** Centres the icon on the first line of a text in this variant. */
  textVariant?: TextVariant;
}

const MAX_ICON_SCALE = 1.5;

export function InlineIcon({
  size,
  textVariant,
  ...iconProps
}: InlineIconProps) {
  const { fontScale } = useWindowDimensions();
  const icon = (
    <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />
  );
  if (!textVariant) {
    return icon;
  }
  const height =
    typography[textVariant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return <View style={[styles.firstLine, { height }]}>{icon}</View>;
}

const styles = StyleSheet.create({
  firstLine: { alignSelf: 'flex-start', justifyContent: 'center' },
});
