// Ride detail for a passenger: before booking, in each booking state, and during the trip.
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getBookingStatus,
  getFirstName,
  type RideTarget,
} from '../../helpers/rides';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useHasPassed } from '../../hooks/common/useHasPassed';
import { useBookingDraft } from '../../hooks/rides/useBookingDraft';
import { useAvailability } from '../../hooks/rides/useRide';
import type { Booking, OfferDetail } from '../../services/generated';
import { Badge, Button, Divider, Row } from '../common';
import { PersonRow } from '../rides/PersonRow';
import { BookingStatusBadge, SeatsBadge } from '../rides/StatusBadges';
import { StopList } from '../rides/StopList';
import { ArrivalPanel } from './ArrivalPanel';
import { BookingForm } from './BookingForm';
import { BookingStatusBanner } from './BookingStatusBanner';
import { CancelBookingDialog } from './CancelBookingDialog';
import { FollowUps } from './FollowUps';
import { RideFacts } from './RideFacts';
import { RideHeading } from './RideHeading';
import { RideMapLayout } from './RideMapLayout';
import { TransitFallback } from './TransitFallback';

function MessageButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount, canSendMessages } = booking.chatThread;
  return (
    <Button
      variant={unreadCount > 0 ? 'primary' : 'secondary'}
      icon={MessageCircle}
      label={
        unreadCount > 0
          ? t('rides.newMessages', { count: unreadCount })
          : t(`rideDetail.${canSendMessages ? 'message' : 'viewChat'}`)
      }
      onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
    />
  );
}

function CancelButton({
  booking,
  driverName,
}: {
  booking: Booking;
  driverName: string;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const textGroup =
    booking.state === 'requested' ? 'withdraw' : 'cancelBooking';
  return (
    <>
      <Button
        compact
        variant="destructive"
        label={t(`rideDetail.${textGroup}.action`)}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CancelBookingDialog
          booking={booking}
          counterpartName={driverName}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function PassengerView({
  offer,
  target,
}: {
  offer: OfferDetail;
  target: RideTarget;
}) {
  const { t } = useTranslation();
  const draft = useBookingDraft(offer, target);
  const availability = useAvailability(offer);
  const [booking] = offer.bookings;
  const status = booking && getBookingStatus(booking, offer);
  const isSharingOpen = useHasPassed(offer.sharingStartsAt);
  const isPickupDue = useHasPassed(booking?.pickupAt ?? offer.departAt);

  const { driver } = offer;
  const driverName = getFirstName(driver.displayName);
  const hasFailed = !!booking?.endReason;
  const isUnderWay = status === 'confirmed' && isSharingOpen;
  const isDriverOverdue =
    isUnderWay && isPickupDue && offer.state !== 'started';
  const showsForm = !booking || (hasFailed && availability === 'bookable');
  const { pickup, dropoff } = showsForm ? draft : booking;

  return (
    <RideMapLayout
      offer={offer}
      stops={[pickup, dropoff]}
      trackedBooking={isUnderWay ? booking : undefined}
    >
      {booking && isUnderWay ? (
        <ArrivalPanel booking={booking} driverName={driverName} />
      ) : (
        <RideHeading
          at={booking?.pickupAt ?? draft.times?.pickupAt ?? offer.departAt}
          badge={
            status ? (
              <BookingStatusBadge status={status} />
            ) : (
              <Row gap="xs">
                {draft.times?.isDetour && (
                  <Badge label={t('rides.alongYourWay')} />
                )}
                <SeatsBadge offer={offer} />
              </Row>
            )
          }
        />
      )}
      {booking && !isUnderWay && (
        <BookingStatusBanner booking={booking} offer={offer} />
      )}
      {hasFailed && booking.trip && <TransitFallback trip={booking.trip} />}

      <PersonRow
        person={driver}
        detail={offer.carText}
        badge={
          driver.isColleague &&
          !isUnderWay && <Badge tone="primary" label={t('rides.colleague')} />
        }
      />
      {showsForm ? (
        <BookingForm offer={offer} draft={draft} />
      ) : (
        <StopList
          stops={[
            { name: pickup.name, at: booking.pickupAt },
            { name: dropoff.name, at: booking.dropoffAt },
          ]}
        />
      )}
      {booking && <MessageButton booking={booking} />}
      {!booking && availability !== 'bookable' && (
        <TransitFallback
          trip={{
            start: draft.tripEnds.pickup,
            end: draft.tripEnds.dropoff,
            arriveBy: target.arriveBy ?? offer.arriveAt,
          }}
        />
      )}
      {(status === 'requested' || isDriverOverdue) && booking?.trip && (
        <TransitFallback trip={booking.trip} isBackup />
      )}

      <Divider />
      <RideFacts offer={offer} />
      {booking && !hasFailed && (
        <FollowUps bookingId={booking.id} driverName={driverName} />
      )}
      {booking && (status === 'requested' || status === 'confirmed') && (
        <CancelButton booking={booking} driverName={driverName} />
      )}
    </RideMapLayout>
  );
}
