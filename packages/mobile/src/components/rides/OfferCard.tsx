// One of the driver's own offers.
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName, isSeated } from '../../helpers/rides';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { OfferDetail } from '../../services/generated';
import { Badge, Card, modeIcons, Row, Text } from '../common';
import { OfferStateBadge } from './StatusBadges';
import { StopList } from './StopList';

export const OfferCard = memo(function OfferCard({
  offer,
}: {
  offer: OfferDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const passengerNames = offer.bookings
    .filter(isSeated)
    .map(({ passenger }) => getFirstName(passenger.displayName));
  const requestCount = offer.bookings.filter(
    ({ state }) => state === 'requested'
  ).length;
  const unreadCount = offer.bookings.reduce(
    (sum, { chatThread }) => sum + chatThread.unreadCount,
    0
  );

  const badges = [
    offer.state === 'open' && {
      label: t('rides.seatsLeft', { count: offer.seatsLeft }),
    },
    passengerNames.length > 0 && {
      icon: modeIcons.ride,
      label: passengerNames.join(', '),
    },
    offer.seriesId !== null && { icon: Repeat, label: t('rides.weekly') },
    requestCount > 0 && {
      tone: 'warning' as const,
      label: t('rides.requestCount', { count: requestCount }),
    },
    unreadCount > 0 && {
      tone: 'primary' as const,
      icon: MessageCircle,
      label: t('rides.newMessages', { count: unreadCount }),
    },
  ].filter(badge => !!badge);

  return (
    <Card
      testID="offer-card"
      onPress={() => navigation.navigate('RideDetail', { offerId: offer.id })}
    >
      <Row spread wrap>
        <Text variant="headline" struckThrough={offer.state === 'cancelled'}>
          {formatDay(offer.departAt)}
        </Text>
        <OfferStateBadge state={offer.state} />
      </Row>
      <StopList
        stops={[
          { name: offer.meetingPointName, at: offer.departAt },
          { name: offer.destinationName, at: offer.arriveAt },
        ]}
      />
      {badges.length > 0 && (
        <Row wrap gap="xs">
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Card>
  );
});
