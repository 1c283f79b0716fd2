// The content of the Map tab's markers: stations, POIs and the pin.
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Poi, Stop } from '../../services/generated';
import {
  createStyles,
  floatingShadow,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, modeIcons, Text } from '../common';

export const poiIcons = { parking: SquareParking, taxi: CarTaxiFront };

export function StationMarker({
  kind,
  walkTime,
}: {
  kind: Stop['kind'];
  walkTime?: string;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.touchArea}>
      <View style={styles.pill}>
        <View style={[styles.symbol, { backgroundColor: colors[kind] }]}>
          <Icon icon={modeIcons[kind]} size={14} color="onPrimary" />
        </View>
        {!!walkTime && (
          <Text
            variant="caption"
            color="text"
            allowFontScaling={false}
            style={styles.walkTime}
          >
            {walkTime}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A post lifts the sign above a station at the same position. */
export function PoiMarker({
  poi,
  postHeight,
}: {
  poi: Poi;
  postHeight: number;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.touchArea, postHeight > 0 && styles.signArea]}>
      <View style={[styles.pill, styles.sign]}>
        <View style={[styles.symbol, styles[poi.kind]]}>
          {poi.kind === 'taxi' ? (
            <Icon icon={CarTaxiFront} size={15} color="onPrimary" />
          ) : (
            <Text variant="label" color="onPrimary" allowFontScaling={false}>
              {poi.isParkAndRide ? 'P+R' : 'P'}
            </Text>
          )}
        </View>
      </View>
      <View style={[styles.post, { height: postHeight }]} />
    </View>
  );
}

export function PinMarker() {
  const { colors } = useTheme();
  return (
    <Svg width={34} height={44} viewBox="0 0 34 44">
      <Path
        d="M17 42.5C14 35 2 27.5 2 17a15 15 0 0 1 30 0c0 10.5-12 18-15 25.5Z"
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={17} cy={17} r={5.5} fill={colors.card} />
    </Svg>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Makes the marker 44 pt high, and keeps its shadow inside the bitmap.
  touchArea: { padding: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.selectedSegment,
    ...floatingShadow,
  },
  symbol: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  walkTime: { paddingLeft: spacing.xs, paddingRight: 6 },
  signArea: { alignItems: 'center', paddingBottom: 0 },
  post: {
    width: 2,
    borderRadius: radii.full,
    backgroundColor: colors.secondaryText,
  },
  sign: { borderRadius: radii.sm },
  parking: {
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.primary,
  },
  taxi: { borderRadius: 6, backgroundColor: colors.warning },
}));
