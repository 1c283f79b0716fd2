// A ride's stops as a timeline: times, dots joined by a line, and names.
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getShortName } from '../../helpers/rides';
import { formatClockTime } from '../../helpers/time';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Column, Skeleton, Text } from '../common';
import { EndpointDot } from '../plan/EndpointDot';

export interface ListedStop {
  name: string;
  /** Undefined while it loads, null when there is none. */
  at: string | null | undefined;
  note?: string;
  action?: ReactNode;
}

const TIME_WIDTH = 48;

function StopTime({ at }: Pick<ListedStop, 'at'>) {
  return at === undefined ? (
    <Skeleton width={44} height={20} />
  ) : (
    <Text variant="bodyStrong" tabular>
      {at ? formatClockTime(at) : '–'}
    </Text>
  );
}

export function StopList({ stops }: { stops: ListedStop[] }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <View>
      {stops.map(({ name, at, note, action }, index) => {
        const isLast = index === stops.length - 1;
        return (
          <View key={index} testID="ride-stop" style={styles.stop}>
            {!isLargeText && (
              <View style={{ minWidth: TIME_WIDTH * fontScale }}>
                <StopTime at={at} />
              </View>
            )}
            <View style={[styles.rail, isLargeText && styles.lowRail]}>
              <EndpointDot endpoint={isLast ? 'to' : 'from'} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column
              gap="none"
              fill
              style={[
                !isLast && styles.spaced,
                !isLast && !!action && styles.touchable,
              ]}
            >
              {isLargeText && <StopTime at={at} />}
              <Text>{getShortName(name)}</Text>
              {!!note && <Text variant="secondary">{note}</Text>}
            </Column>
            {!!action && <View style={styles.action}>{action}</View>}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stop: { flexDirection: 'row', gap: spacing.sm },
  rail: { alignItems: 'center', paddingTop: spacing.xs, marginRight: 2 },
  lowRail: { top: spacing.sm },
  line: {
    flex: 1,
    width: 2,
    marginBottom: -spacing.xs,
    backgroundColor: colors.strongBorder,
  },
  spaced: { paddingBottom: spacing.md },
  touchable: { minHeight: MIN_TOUCH_SIZE },
  // Centres a 44 pt button on the first line without making the row taller.
  action: { marginVertical: -11, marginRight: -spacing.sm },
}));
