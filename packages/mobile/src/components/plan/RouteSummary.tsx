// A route in three levels: times and duration, legs, then transfers, CO₂ and live status.
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRouteStatus } from '../../helpers/routeLegs';
import {
  getTimeDeviationMin,
  isScheduled,
  type RouteTag,
} from '../../helpers/routeList';
import type { SearchTime } from '../../helpers/routeSearch';
import { formatClockTime, getDayOffset } from '../../helpers/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
import { useIsLive } from '../../hooks/plan/useIsLive';
import type { Route } from '../../services/generated';
import { spacing } from '../../theme';
import { Badge, Column, IconNote, LiveStatus, Row, Text } from '../common';
import { LegChain } from './LegChain';

interface RouteSummaryProps {
  route: Route;
  receivedAt: number;
  tags?: RouteTag[];
  /** The time that was searched for, to point out a ride that misses it. */
  searchTime?: SearchTime | null;
}

interface SummaryContentProps extends Omit<RouteSummaryProps, 'receivedAt'> {
  isLive: boolean;
  timeRange: string;
}

const TAG_TONES = { fastest: 'primary', greenest: 'success' } as const;

function SummaryContent({
  route,
  isLive,
  timeRange,
  tags = [],
  searchTime,
}: SummaryContentProps) {
  const { t } = useTranslation();
  const { formatDuration, formatMass } = useFormatters();
  const isLargeText = useIsLargeText();
  const status = getRouteStatus(route, isLive);
  const transfers =
    route.transfers === 0
      ? t('plan.direct')
      : t('plan.transfers', { count: route.transfers });
  const emissions = t('plan.co2', { mass: formatMass(route.co2Grams) });
  const deviationMin = searchTime ? getTimeDeviationMin(route, searchTime) : 0;
  const alert = route.legs.flatMap(leg => leg.alerts)[0];

  return (
    <Column gap="none" style={styles.summary}>
      <Row spread wrap={isLargeText} gap="xs" style={styles.headline}>
        <Row wrap style={styles.timeAndTags}>
          <Text
            variant="headline"
            tabular
            struckThrough={status?.state === 'cancelled'}
            style={styles.shrinking}
          >
            {timeRange}
          </Text>
          {tags.map(tag => (
            <Badge
              key={tag}
              label={t(`plan.tags.${tag}`)}
              tone={TAG_TONES[tag]}
            />
          ))}
        </Row>
        <Text variant="title" tabular style={styles.duration}>
          {formatDuration(route.durationMin)}
        </Text>
      </Row>
      <LegChain route={route} />
      <Row spread wrap gap="xs">
        <Text variant="secondary">
          {isScheduled(route) ? `${transfers} · ${emissions}` : emissions}
        </Text>
        {status && <LiveStatus {...status} />}
        {route.legs.some(leg => leg.ride?.isConfirmed) && (
          <Badge label={t('plan.rideBooked')} tone="success" />
        )}
      </Row>
      {searchTime && deviationMin > 0 && (
        <IconNote
          icon={TriangleAlert}
          color="warning"
          text={t(`plan.time.deviation.${searchTime.kind}`, {
            duration: formatDuration(deviationMin),
          })}
        />
      )}
      {alert && (
        <IconNote
          icon={TriangleAlert}
          color="warning"
          numberOfLines={2}
          text={alert.title || alert.text}
        />
      )}
    </Column>
  );
}

// Compares deeply: a refresh returns new objects when the list's order shifts.
const MemoizedContent = memo(
  SummaryContent,
  (previous, next) => copyWithStructuralSharing(previous, next) === previous
);

export function RouteSummary({
  route,
  receivedAt,
  ...props
}: RouteSummaryProps) {
  const { formatTime } = useFormatters();
  const isLive = useIsLive(receivedAt);
  const isSameDay = getDayOffset(route.arriveAt, route.departAt) === 0;
  const arrival = isSameDay
    ? formatClockTime(route.arriveAt)
    : formatTime(route.arriveAt);
  return (
    <MemoizedContent
      {...props}
      // The token changes with every refresh.
      route={{ ...route, refreshToken: null }}
      isLive={isLive}
      timeRange={`${formatTime(route.departAt)} – ${arrival}`}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  shrinking: { flexShrink: 1 },
  headline: { alignItems: 'flex-start' },
  duration: { flexShrink: 0 },
  timeAndTags: { flexShrink: 1, rowGap: spacing.xs, paddingTop: 2 },
});
