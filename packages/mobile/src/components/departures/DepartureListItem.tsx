// One row of the board: line; direction over platform and status; time.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSameRow, type DepartureRow } from '../../helpers/departureRows';
import { formatPlatform } from '../../helpers/platform';
import { splitStationName } from '../../helpers/stationName';
import { formatClockTime } from '../../helpers/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsCompactLayout } from '../../hooks/common/useIsCompactLayout';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import {
  createStyles,
  MAX_HEADING_FONT_SCALE,
  radii,
  spacing,
} from '../../theme';
import {
  InlineIcon,
  LineBadge,
  liveStateColors,
  LiveStatus,
  Row,
  Text,
} from '../common';

const LINE_COLUMN_WIDTH = 60;

interface DepartureRowProps {
  row: DepartureRow;
}

function PrimaryTime({
  row: { state, time, countdownMin },
}: DepartureRowProps) {
  const { t } = useTranslation();
  const color = state === 'onTime' ? 'text' : liveStateColors[state];
  return (
    <Text
      variant="title"
      color={color}
      tabular
      struckThrough={state === 'cancelled'}
    >
      {countdownMin === null && formatClockTime(time)}
      {countdownMin === 0 && t('departures.now')}
      {!!countdownMin && (
        <>
          {countdownMin}
          <Text
            variant="label"
            color={color}
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
          >
            {' min'}
          </Text>
        </>
      )}
    </Text>
  );
}

/** The scheduled time if it changed, then the clock time of a countdown or the day of a clock time. */
function SecondaryTimes({
  row: { departure, time, delayMin, countdownMin },
}: DepartureRowProps) {
  const { formatTime } = useFormatters();
  const clockTime = formatClockTime(time);
  const detail =
    countdownMin === null
      ? formatTime(time).replace(clockTime, '').trim()
      : clockTime;
  return (
    <Row gap="xs">
      {delayMin !== 0 && (
        <Text
          variant="secondary"
          tabular
          struckThrough
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {formatClockTime(departure.scheduled)}
        </Text>
      )}
      {!!detail && (
        <Text
          variant="secondary"
          tabular
          maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        >
          {detail}
        </Text>
      )}
    </Row>
  );
}

/** Only a delay or a cancellation is tinted, so that it stands out in the list. */
function DepartureStatus({ row: { state, delayMin } }: DepartureRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (state === 'onTime' || state === 'noLiveData') {
    return <LiveStatus state={state} />;
  }
  return (
    <View style={[styles.badge, styles[state]]}>
      <Text variant="secondary" color={liveStateColors[state]}>
        {t(`common.live.${state}`, { minutes: delayMin })}
      </Text>
    </View>
  );
}

function RowContent({ row }: DepartureRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactLayout();
  const {
    line,
    vehicleKind,
    color,
    headsign,
    platform,
    alertText,
    isByArrangement,
  } = row.departure;
  const isCancelled = row.state === 'cancelled';
  // With large text it takes a line of its own.
  const direction = (
    <Row gap="xs" fill={!isLargeText}>
      <Text
        variant="bodyStrong"
        color={isCancelled ? 'secondaryText' : 'text'}
        struckThrough={isCancelled}
        numberOfLines={2}
        style={styles.headsign}
      >
        {splitStationName(headsign).name}
      </Text>
      {alertText !== null && (
        <View role="img" aria-label={alertText}>
          <InlineIcon icon={TriangleAlert} size={14} color="warning" />
        </View>
      )}
    </Row>
  );
  return (
    <View accessible role="group" testID="departure" style={styles.row}>
      <Row spread gap="md">
        <View style={styles.line}>
          <LineBadge name={line} kind={vehicleKind} color={color} />
        </View>
        {!isLargeText && direction}
        <PrimaryTime row={row} />
      </Row>
      {isLargeText && direction}
      <Row style={[styles.secondLine, !isCompact && styles.indented]}>
        <Row wrap fill style={styles.details}>
          {platform !== null && (
            <Text variant="secondary">
              {formatPlatform(platform, vehicleKind, t)}
            </Text>
          )}
          <DepartureStatus row={row} />
          {isByArrangement && (
            <Text variant="secondary">{t('departures.byArrangement')}</Text>
          )}
        </Row>
        <SecondaryTimes row={row} />
      </Row>
    </View>
  );
}

export const DepartureListItem = memo(RowContent, (previous, next) =>
  isSameRow(previous.row, next.row)
);

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  line: { minWidth: LINE_COLUMN_WIDTH, maxWidth: '35%' },
  headsign: { flexShrink: 1 },
  secondLine: { alignItems: 'flex-start' },
  indented: { paddingLeft: LINE_COLUMN_WIDTH + spacing.md },
  details: { rowGap: 2 },
  badge: { paddingHorizontal: 6, borderRadius: radii.full },
  delayed: { backgroundColor: colors.warningSurface },
  cancelled: { backgroundColor: colors.errorSurface },
}));
