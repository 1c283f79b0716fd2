// The next way to work or home, with live status and without typing.
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlannedTrip } from '../../helpers/routeSearch';
import { getMinutesBetween } from '../../helpers/time';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useNow } from '../../hooks/common/useNow';
import type { Commute } from '../../hooks/plan/useCommute';
import { spacing } from '../../theme';
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  ErrorBanner,
  IconButton,
  Row,
  SkeletonGroup,
  Text,
  Touchable,
} from '../common';
import { RouteSkeleton } from './RouteSkeleton';
import { RouteSummary } from './RouteSummary';
import { WorkArrivalSheet } from './WorkArrivalSheet';

interface CommuteCardProps {
  commute: Commute;
  onOpenTrip: (trip: PlannedTrip) => void;
  onShowAllRoutes: () => void;
}

const MAX_COUNTDOWN_MIN = 120;

function Countdown({ departAt }: { departAt: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const minutes = getMinutesBetween(useNow(), departAt);
  if (minutes > MAX_COUNTDOWN_MIN) {
    return null;
  }
  return (
    <Text variant="label" color="primary" tabular>
      {minutes > 0
        ? t('plan.commute.leaveIn', { duration: formatDuration(minutes) })
        : t('plan.commute.leaveNow')}
    </Text>
  );
}

function NextTrip({
  commute,
  onOpenTrip,
}: Omit<CommuteCardProps, 'onShowAllRoutes'>) {
  const { t } = useTranslation();
  const { trip, isLoading, error, refetch } = commute;
  if (trip) {
    return (
      <Touchable
        role="button"
        testID="commute-route"
        onPress={() => onOpenTrip(trip)}
      >
        <RouteSummary route={trip.route} receivedAt={trip.receivedAt} />
      </Touchable>
    );
  }
  if (isLoading) {
    return (
      <SkeletonGroup>
        <RouteSkeleton />
      </SkeletonGroup>
    );
  }
  return error ? (
    <ErrorBanner tone="neutral" error={error} onRetry={refetch} />
  ) : (
    <Text color="secondaryText">{t('plan.commute.noRoute')}</Text>
  );
}

export function CommuteCard({
  commute,
  onOpenTrip,
  onShowAllRoutes,
}: CommuteCardProps) {
  const { t } = useTranslation();
  const [isEditingArrival, setIsEditingArrival] = useState(false);
  const { trip, isToWork, workArrivalTime } = commute;
  return (
    <Card testID="commute-card" style={styles.card}>
      <Row wrap spread gap="none" style={styles.header}>
        <Text variant="section" role="heading">
          {t(isToWork ? 'plan.commute.toWork' : 'plan.commute.toHome')}
        </Text>
        {trip && <Countdown departAt={trip.route.departAt} />}
      </Row>
      <Column gap="md" style={styles.body}>
        {commute.isArrivalMissed && (
          <Banner
            tone="warning"
            message={t('plan.commute.arrivalMissed', { time: workArrivalTime })}
          />
        )}
        <NextTrip commute={commute} onOpenTrip={onOpenTrip} />
      </Column>
      <Divider />
      <Row spread wrap gap="none" style={styles.actions}>
        <Row gap="none">
          <IconButton
            icon={ArrowLeftRight}
            color="primary"
            label={t('plan.commute.swap')}
            onPress={commute.swapDirection}
          />
          {isToWork && (
            <Button
              compact
              variant="plain"
              icon={Clock}
              label={
                workArrivalTime
                  ? t('plan.time.selected.arrive', { time: workArrivalTime })
                  : t('plan.time.arrive')
              }
              onPress={() => setIsEditingArrival(true)}
            />
          )}
        </Row>
        <Button
          compact
          variant="plain"
          label={t('plan.commute.allRoutes')}
          onPress={onShowAllRoutes}
        />
      </Row>
      {isEditingArrival && (
        <WorkArrivalSheet
          clockTime={workArrivalTime}
          onSubmit={clockTime => {
            commute.setWorkArrivalTime(clockTime);
            setIsEditingArrival(false);
          }}
          onClose={() => setIsEditingArrival(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
  },
  body: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 14,
  },
  actions: { paddingHorizontal: spacing.xs },
});
