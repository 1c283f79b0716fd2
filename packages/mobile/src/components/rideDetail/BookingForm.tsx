// The stops of a ride that the passenger has not booked, which they may move, and "Book seat".
import CarFront from 'lucide-react-native/icons/car-front';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName, type StopKind } from '../../helpers/rides';
import { isSamePoint } from '../../helpers/waypoint';
import { useIsOffline } from '../../hooks/common/useConnection';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { BookingDraft } from '../../hooks/rides/useBookingDraft';
import { useAvailability } from '../../hooks/rides/useRide';
import type { OfferDetail } from '../../services/generated';
import { Button, Column, ErrorBanner, IconButton, Text } from '../common';
import { StopList, type ListedStop } from '../rides/StopList';
import { StopPicker } from '../rides/StopPicker';

const UNAVAILABILITY_REASONS = {
  full: 'rides.errors.offer_full',
  closed: 'rides.bookingClosed',
  cancelled: 'rides.errors.offer_cancelled',
} as const;

export function BookingForm({
  offer,
  draft,
}: {
  offer: OfferDetail;
  draft: BookingDraft;
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isOffline = useIsOffline();
  const availability = useAvailability(offer);
  const [movedKind, setMovedKind] = useState<StopKind | null>(null);
  const isBookable = availability === 'bookable';
  const isRepeatedRequest = offer.bookings.length > 0;
  const canMoveStops = isBookable && offer.maxDetourMin > 0;

  const buildStop = (kind: StopKind): ListedStop => {
    const isOfferEnd = isSamePoint(draft[kind], draft.offerEnds[kind]);
    const offerEndNote =
      kind === 'pickup' ? t('rideDetail.stops.meetingPoint') : undefined;
    return {
      name: draft[kind].name,
      at:
        draft.stopError || (isOffline && !draft.times)
          ? null
          : draft.times?.[`${kind}At`],
      note: isOfferEnd ? offerEndNote : t(`rideDetail.stops.${kind}`),
      action: canMoveStops && (
        <IconButton
          icon={Pencil}
          color="primary"
          label={t(`rideDetail.stops.change.${kind}`)}
          disabled={isOffline}
          onPress={() => setMovedKind(kind)}
        />
      ),
    };
  };

  return (
    <>
      <StopList stops={[buildStop('pickup'), buildStop('dropoff')]} />
      <Column>
        {isBookable && (
          <ErrorBanner error={draft.stopError ?? draft.requestError} />
        )}
        <Button
          variant={isRepeatedRequest ? 'secondary' : 'primary'}
          label={t(`rideDetail.${isRepeatedRequest ? 'requestAgain' : 'book'}`)}
          loading={draft.isRequesting}
          disabled={!isBookable || isOffline || !!draft.stopError}
          onPress={draft.requestSeat}
        />
        <Text variant="secondary" centered testID="booking-hint">
          {availability === 'full' ||
          availability === 'closed' ||
          availability === 'cancelled'
            ? t(UNAVAILABILITY_REASONS[availability])
            : t('rideDetail.bookHint', {
                name: getFirstName(offer.driver.displayName),
                time: formatTime(offer.bookingClosesAt),
              })}
        </Text>
      </Column>
      {movedKind && (
        <StopPicker
          title={t(`rideDetail.stops.change.${movedKind}`)}
          hint={t('rideDetail.stops.privacy')}
          near={draft.tripEnds[movedKind]}
          suggestion={{
            point: draft.offerEnds[movedKind],
            note: t('rideDetail.stops.onRoute'),
            icon: CarFront,
          }}
          onSelect={point => draft.moveStop(movedKind, point)}
          onClose={() => setMovedKind(null)}
        />
      )}
    </>
  );
}
