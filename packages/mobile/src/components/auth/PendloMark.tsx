// The app icon: a P drawn as a line that starts at a stop.
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { lightTheme } from '../../theme';

export function PendloMark({ size }: { size: number }) {
  const { primary, onPrimary } = lightTheme.colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 72 72" fill="none">
        <Rect x={18} y={18} width={72} height={72} rx={17} fill={primary} />
        <Path
          d="M44 61.5V36H56A11 11 0 0 1 56 58H54"
          stroke={onPrimary}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={44} cy={69} r={5.5} stroke={onPrimary} strokeWidth={4} />
      </Svg>
    </View>
  );
}
