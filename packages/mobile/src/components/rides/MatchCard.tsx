// An offer in "Find a ride", with the passenger's own stops and walks.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LatLon } from '../../adapters';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useAvailability } from '../../hooks/rides/useRide';
import type { RideMatch } from '../../services/generated';
import { Badge, Card, Row, Text } from '../common';
import { PersonRow } from './PersonRow';
import { SeatsBadge } from './StatusBadges';
import { StopList } from './StopList';

interface MatchCardProps {
  match: RideMatch;
  from: LatLon;
  to: LatLon;
}

export const MatchCard = memo(function MatchCard({
  match: { offer, plan, walkToPickupMin, walkFromDropoffMin },
  from,
  to,
}: MatchCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatDuration } = useFormatters();
  const availability = useAvailability(offer);
  const { pickup, dropoff } = plan;
  const formatWalk = (minutes: number): string | undefined =>
    minutes > 0
      ? t('rides.walk', { duration: formatDuration(minutes) })
      : undefined;

  return (
    <Card
      testID="match-card"
      onPress={() =>
        navigation.navigate('RideDetail', {
          offerId: offer.id,
          from,
          to,
          pickup,
          dropoff,
        })
      }
    >
      <PersonRow
        person={offer.driver}
        badge={
          offer.driver.isColleague && (
            <Badge tone="primary" label={t('rides.colleague')} />
          )
        }
      />
      <StopList
        stops={[
          {
            name: pickup.name,
            at: plan.pickupAt,
            note: formatWalk(walkToPickupMin),
          },
          {
            name: dropoff.name,
            at: plan.dropoffAt,
            note: formatWalk(walkFromDropoffMin),
          },
        ]}
      />
      <Row wrap spread>
        <Row wrap gap="xs">
          <SeatsBadge offer={offer} />
          {plan.isDetour && <Badge label={t('rides.alongYourWay')} />}
        </Row>
        {availability === 'bookable' && (
          <Text variant="secondary">
            {t('rides.bookBy', { time: formatTime(offer.bookingClosesAt) })}
          </Text>
        )}
      </Row>
    </Card>
  );
});
