// One of the passenger's bookings, with a shortcut to its unread messages.
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getBookingStatus } from '../../helpers/rides';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import type { BookingDetail } from '../../services/generated';
import { spacing } from '../../theme';
import {
  Button,
  Card,
  InlineIcon,
  modeIcons,
  Row,
  Text,
  Touchable,
} from '../common';
import { PersonRow } from './PersonRow';
import { BookingStatusBadge, OfferStateBadge } from './StatusBadges';
import { StopList } from './StopList';

export const BookingCard = memo(function BookingCard({
  booking,
}: {
  booking: BookingDetail;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { offer, chatThread } = booking;
  const status = getBookingStatus(booking, offer);
  const hasEnded = useHasPassed(booking.dropoffAt);

  return (
    <Card testID="booking-card">
      <Touchable
        role="button"
        hitSlop={spacing.md}
        style={styles.content}
        onPress={() => navigation.navigate('RideDetail', { offerId: offer.id })}
      >
        <PersonRow
          person={offer.driver}
          detail={formatDay(booking.pickupAt)}
          badge={
            status === 'confirmed' && offer.state === 'started' ? (
              <OfferStateBadge state="started" />
            ) : (
              <BookingStatusBadge status={status} />
            )
          }
        />
        <StopList
          stops={[
            { name: booking.pickup.name, at: booking.pickupAt },
            { name: booking.dropoff.name, at: booking.dropoffAt },
          ]}
        />
        {booking.endReason !== null && !hasEnded && (
          <Row>
            <InlineIcon
              icon={modeIcons.transit}
              size={16}
              textVariant="label"
              color="primary"
            />
            <Text variant="label" color="primary" style={styles.hint}>
              {t('rides.fallbackHint')}
            </Text>
          </Row>
        )}
      </Touchable>
      {chatThread.unreadCount > 0 && (
        <Button
          compact
          variant="secondary"
          icon={MessageCircle}
          label={t('rides.newMessages', { count: chatThread.unreadCount })}
          onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  hint: { flex: 1 },
});
