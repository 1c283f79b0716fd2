// One row of the board: line; direction over status and platform; time.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { DepartureRow } from '../../helpers/departureRows';
import { splitStationName } from '../../helpers/stationName';
import { formatClockTime } from '../../helpers/time';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles, radii, spacing } from '../../theme';
import {
  Column,
  Icon,
  LineBadge,
  LiveStatus,
  liveStateColors,
  Row,
  Text,
} from '../common';

const LINE_COLUMN_WIDTH = 60;

function DepartureTime({ row }: { row: DepartureRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { departure, state, time, delayMin, countdownMin } = row;
  const color = state === 'onTime' ? 'text' : liveStateColors[state];
  const clockTime = formatClockTime(time);
  const day = formatTime(time).replace(clockTime, '').trim();
  return (
    <View style={styles.time}>
      <Text
        variant="title"
        color={color}
        tabular
        struckThrough={state === 'cancelled'}
        maxFontSizeMultiplier={1.4}
      >
        {countdownMin === null && clockTime}
        {countdownMin === 0 && t('departures.now')}
        {!!countdownMin && (
          <>
            {countdownMin}
            <Text variant="label" color={color}>
              {' '}
              min
            </Text>
          </>
        )}
      </Text>
      <Row gap="xs">
        {countdownMin === null && !!day && (
          <Text variant="secondary">{day}</Text>
        )}
        {delayMin !== 0 && (
          <Text
            variant="secondary"
            tabular
            struckThrough
            maxFontSizeMultiplier={1.4}
          >
            {formatClockTime(departure.scheduled)}
          </Text>
        )}
        {countdownMin !== null && (
          <Text variant="secondary" tabular maxFontSizeMultiplier={1.4}>
            {clockTime}
          </Text>
        )}
      </Row>
    </View>
  );
}

export function DepartureListItem({ row }: { row: DepartureRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { departure, state, delayMin } = row;
  const { line, vehicleKind, color, headsign, platform } = departure;
  const isCancelled = state === 'cancelled';
  return (
    <View accessible role="listitem" testID="departure" style={styles.row}>
      <View
        style={[
          styles.line,
          { minWidth: LINE_COLUMN_WIDTH * Math.min(fontScale, 1.4) },
        ]}
      >
        <LineBadge name={line} kind={vehicleKind} color={color} />
      </View>
      <Column gap="xs" fill>
        <Row gap="xs">
          <Text
            variant="bodyStrong"
            color={isCancelled ? 'secondaryText' : 'text'}
            struckThrough={isCancelled}
            numberOfLines={2}
            style={styles.headsign}
          >
            {splitStationName(headsign).name}
          </Text>
          {departure.alertText !== null && (
            <View role="img" aria-label={departure.alertText}>
              <Icon icon={TriangleAlert} size={14} color="warning" />
            </View>
          )}
        </Row>
        <Row wrap style={styles.details}>
          <View
            style={
              (state === 'delayed' || isCancelled) && [
                styles.badge,
                styles[isCancelled ? 'cancelled' : 'delayed'],
              ]
            }
          >
            <LiveStatus state={state} delayMin={delayMin} />
          </View>
          {platform !== null && (
            <Text variant="secondary">
              {t(
                vehicleKind === 'rail'
                  ? 'departures.track'
                  : 'departures.platform',
                { platform }
              )}
            </Text>
          )}
        </Row>
        {departure.isByArrangement && (
          <Text variant="secondary">{t('departures.byArrangement')}</Text>
        )}
      </Column>
      <DepartureTime row={row} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  line: { maxWidth: '30%', alignItems: 'flex-start' },
  headsign: { flexShrink: 1 },
  details: { rowGap: 2 },
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radii.sm },
  delayed: { backgroundColor: colors.warningSurface },
  cancelled: { backgroundColor: colors.errorSurface },
  time: { alignItems: 'flex-end' },
}));
