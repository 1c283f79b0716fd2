// A public transport leg: line, direction, live status, alerts and its collapsible stops.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getLegColor,
  getLegMinutes,
  getLegStatus,
} from '../../helpers/routeLegs';
import { splitStationName } from '../../helpers/stationName';
import { formatClockTime } from '../../helpers/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { Leg, TransitDetails } from '../../services/generated';
import { MIN_TOUCH_SIZE, spacing, typography, useTheme } from '../../theme';
import {
  Banner,
  Column,
  Icon,
  IconNote,
  LiveStatus,
  Row,
  Text,
  Touchable,
} from '../common';
import { LegBadge } from '../plan/LegChain';
import { MAX_STOP_FONT_SCALE, TimelineRow } from './TimelineRow';

interface TransitRowsProps {
  leg: Leg;
  transit: TransitDetails;
  isLive: boolean;
}

// Extends one line of text to a full touch target.
const TOGGLE_PADDING = (MIN_TOUCH_SIZE - typography.secondary.lineHeight) / 2;

export function TransitRows({ leg, transit, isLive }: TransitRowsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const line = { color: getLegColor(leg, useTheme()) };
  const { intermediateStops } = transit;
  // Outside Linz, "Hauptbahnhof" alone would not say which one.
  const startsInCity = splitStationName(leg.fromName).city !== undefined;
  const shortenName = (name: string): string =>
    startsInCity ? splitStationName(name).name : name;
  const stopSummary = (
    <Text variant="secondary" maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}>
      {t('routeDetail.stops', { count: intermediateStops.length + 1 })} ·{' '}
      {formatDuration(getLegMinutes(leg))}
    </Text>
  );

  return (
    <>
      <TimelineRow line={line}>
        <Column style={styles.details}>
          <Row>
            <LegBadge leg={leg} />
            <Text variant="label" style={styles.headsign}>
              {shortenName(transit.headsign)}
            </Text>
          </Row>
          {transit.isByArrangement && (
            <IconNote
              icon={Phone}
              color="warning"
              text={t('departures.byArrangement')}
            />
          )}
          {leg.alerts.map(({ title, text }, index) => (
            <Banner
              key={index}
              tone="warning"
              title={text && title !== text ? title : undefined}
              message={text || title}
            />
          ))}
        </Column>
        <Row wrap spread gap="none" style={styles.footer}>
          {intermediateStops.length > 0 ? (
            <Touchable
              role="button"
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            >
              {stopSummary}
              <Icon
                icon={isExpanded ? ChevronUp : ChevronDown}
                size={16}
                color="secondaryText"
              />
            </Touchable>
          ) : (
            stopSummary
          )}
          <LiveStatus {...getLegStatus(leg, isLive)} />
        </Row>
      </TimelineRow>
      {isExpanded &&
        intermediateStops.map(({ name, time }, index) => (
          <TimelineRow
            key={index}
            lineAbove={line}
            line={line}
            dot={{ ...line, isMinor: true }}
            time={
              <Text
                variant="secondary"
                tabular
                maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}
                style={styles.intermediateStop}
              >
                {formatClockTime(time)}
              </Text>
            }
          >
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_STOP_FONT_SCALE}
              style={styles.intermediateStop}
            >
              {shortenName(name)}
            </Text>
          </TimelineRow>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.md },
  headsign: { flex: 1 },
  footer: {
    rowGap: spacing.sm,
    paddingVertical: TOGGLE_PADDING,
    marginBottom: spacing.xs,
  },
  toggle: {
    paddingVertical: TOGGLE_PADDING,
    marginVertical: -TOGGLE_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  intermediateStop: {
    lineHeight: typography.bodyStrong.lineHeight,
    paddingBottom: spacing.sm,
  },
});
