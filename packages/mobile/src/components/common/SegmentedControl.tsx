// A choice of one among a few options, side by side.
import { View } from 'react-native';
import {
  createStyles,
  MAX_HEADING_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** `hasIndicator` marks an option that needs the user's attention. */
  options: { value: Value; label: string; hasIndicator?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                centered
                maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.hasIndicator && <View style={styles.indicator} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.md,
    backgroundColor: colors.secondaryBackground,
  },
  touchArea: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: SEGMENT_INSET,
  },
  label: { flexShrink: 1 },
  indicator: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    backgroundColor: colors.selectedSegment,
    borderColor: colors.border,
  },
}));
