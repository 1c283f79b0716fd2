// A request for a seat, with the passenger's stops, the detour, and Accept and Decline.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import {
  useConfirmBooking,
  useDeclineBooking,
} from '../../hooks/rides/useRide';
import type { Booking, RideOffer } from '../../services/generated';
import { Badge, Button, Card, ErrorBanner, Row, Text } from '../common';
import { ChatButton } from './ChatButton';
import { PersonRow } from './PersonRow';
import { StopList } from './StopList';

export const RequestCard = memo(function RequestCard({
  booking,
  offer,
}: {
  booking: Booking;
  offer: RideOffer;
}) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const isClosed = useHasPassed(offer.bookingClosesAt);
  const [confirmBooking, confirmRequest] = useConfirmBooking();
  const [declineBooking, declineRequest] = useDeclineBooking();
  // The card stays busy after a success, until the reloaded list no longer holds it.
  const isConfirming = confirmRequest.isLoading || confirmRequest.isSuccess;
  const isDeclining = declineRequest.isLoading || declineRequest.isSuccess;
  const isFull = offer.seatsLeft === 0;
  const { passenger, detourMin } = booking;

  return (
    <Card testID="request-card">
      <PersonRow
        person={passenger}
        detail={[formatDay(booking.pickupAt), passenger.companyName]
          .filter(Boolean)
          .join(' · ')}
        trailing={<ChatButton booking={booking} />}
      />
      <StopList
        stops={[
          { name: booking.pickup.name, at: booking.pickupAt },
          { name: booking.dropoff.name, at: booking.dropoffAt },
        ]}
      />
      <Row wrap spread>
        {detourMin > 0 ? (
          <Badge
            tone="warning"
            label={t('rides.requests.detour', { minutes: detourMin })}
          />
        ) : (
          <Badge label={t('rides.requests.noDetour')} />
        )}
        <Text variant="secondary">
          {isClosed
            ? t('rides.bookingClosed')
            : t('rides.requests.answerBy', {
                time: formatTime(offer.bookingClosesAt),
              })}
        </Text>
      </Row>
      <ErrorBanner error={confirmRequest.error ?? declineRequest.error} />
      <Row>
        <Button
          compact
          variant="secondary"
          label={t('rides.requests.decline')}
          loading={isDeclining}
          disabled={isOffline || isClosed || isConfirming}
          onPress={() => void declineBooking(booking.id)}
          style={styles.button}
        />
        <Button
          compact
          label={t(isFull ? 'rides.full' : 'rides.requests.accept')}
          loading={isConfirming}
          disabled={isOffline || isClosed || isDeclining || isFull}
          onPress={() => void confirmBooking(booking.id)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ button: { flex: 1 } });
