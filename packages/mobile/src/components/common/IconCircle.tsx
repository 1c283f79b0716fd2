// An icon on a round tinted surface.
import { StyleSheet, View } from 'react-native';
import { radii, toneColors, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = 36,
}: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, surface } = toneColors[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[surface] },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
