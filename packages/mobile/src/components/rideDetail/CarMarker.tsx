// A car seen from above, pointing north.
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { lightTheme, useTheme } from '../../theme';

const SIZE = 52;

export function CarMarker({ isStale }: { isStale: boolean }) {
  const { colors } = useTheme();
  const color = isStale ? colors.secondaryText : colors.primary;
  const outline = lightTheme.colors.card;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 52 52">
      <Circle cx={26} cy={26} r={26} fill={color} opacity={0.16} />
      <Rect
        x={16.5}
        y={8}
        width={19}
        height={36}
        rx={7}
        fill={color}
        stroke={outline}
        strokeWidth={2}
      />
      <Path d="M19.5 18.5q6.5-3.5 13 0l-1.5 5h-10z" fill={outline} />
      <Path d="M21 35h10l1 3q-6 2-12 0z" fill={outline} opacity={0.8} />
    </Svg>
  );
}
