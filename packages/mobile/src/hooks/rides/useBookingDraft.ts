// A passenger's stops before booking, their times, and the request for a seat.
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useDeviceAdapters, type LatLon } from '../../adapters';
import { isNetworkError } from '../../helpers/apiError';
import { formatPoint } from '../../helpers/geo';
import {
  getDestination,
  getOrigin,
  type RideTarget,
  type StopKind,
} from '../../helpers/rides';
import { isSamePoint } from '../../helpers/waypoint';
import { bookingsApi } from '../../services/bookingsApi';
import type { NamedPoint, OfferDetail } from '../../services/generated';
import { zNamedPointRequest } from '../../services/generated/zod.gen';
import { matchesApi } from '../../services/matchesApi';
import { useRequestId } from '../common/useRequestId';

const MAX_NAME_LENGTH = zNamedPointRequest.shape.name.maxLength!;

export function toNamedPoint({ lat, lon, name }: NamedPoint): NamedPoint {
  return { lat, lon, name: [...name].slice(0, MAX_NAME_LENGTH).join('') };
}

function toPoint({ lat, lon }: LatLon): LatLon {
  return { lat, lon };
}

export function useMeetingPoints(point: LatLon) {
  const { data, error, refetch } = matchesApi.useListMeetingPointsQuery(
    formatPoint(point)
  );
  return { points: data, error, refetch };
}

export type BookingDraft = ReturnType<typeof useBookingDraft>;

export function useBookingDraft(offer: OfferDetail, target: RideTarget) {
  const { notifications } = useDeviceAdapters();
  const addRequestId = useRequestId();
  const [requestBooking, request] = bookingsApi.useRequestBookingMutation();
  const [movedStops, setMovedStops] = useState<
    Partial<Record<StopKind, NamedPoint>>
  >({});

  const [lastBooking] = offer.bookings;
  const offerEnds = {
    pickup: getOrigin(offer),
    dropoff: getDestination(offer),
  };
  const resolveStop = (kind: StopKind): NamedPoint =>
    movedStops[kind] ?? target[kind] ?? lastBooking?.[kind] ?? offerEnds[kind];
  const pickup = resolveStop('pickup');
  const dropoff = resolveStop('dropoff');
  const start = target.from ?? lastBooking?.trip?.start ?? pickup;
  const end = target.to ?? lastBooking?.trip?.end ?? dropoff;
  const usesOfferEnds =
    isSamePoint(pickup, offerEnds.pickup) &&
    isSamePoint(dropoff, offerEnds.dropoff);
  const isBooked =
    offer.availability === 'requested' || offer.availability === 'confirmed';

  const detour = matchesApi.useGetRideTimesQuery(
    usesOfferEnds || isBooked
      ? skipToken
      : {
          offerId: offer.id,
          pickup: formatPoint(pickup),
          dropoff: formatPoint(dropoff),
        }
  );
  const stopError =
    usesOfferEnds || isNetworkError(detour.error) ? undefined : detour.error;
  const offerTimes = {
    pickupAt: offer.departAt,
    dropoffAt: offer.arriveAt,
    isDetour: false,
  };

  const requestSeat = (): void => {
    void notifications.requestPermission();
    // The count makes a request after a withdrawn one a new action with a new key.
    const { bookingCount: _bookingCount, ...body } = addRequestId({
      bookingCount: offer.bookings.length,
      pickup: toNamedPoint(pickup),
      dropoff: toNamedPoint(dropoff),
      trip: {
        start: toPoint(start),
        end: toPoint(end),
        arriveBy: target.arriveBy,
      },
    });
    void requestBooking({ offerId: offer.id, body });
  };

  return {
    pickup,
    dropoff,
    offerEnds,
    /** The points near which the passenger may choose each stop. */
    tripEnds: { pickup: start, dropoff: end },
    /** Undefined while the times of moved stops load. */
    times: usesOfferEnds ? offerTimes : detour.currentData,
    stopError,
    moveStop: (kind: StopKind, point: NamedPoint) => {
      request.reset();
      setMovedStops({ ...movedStops, [kind]: point });
    },
    requestSeat,
    // Stays true until the reloaded offer holds the new booking.
    isRequesting:
      request.isLoading ||
      (request.isSuccess &&
        !offer.bookings.some(({ id }) => id === request.data.id)),
    requestError: request.error,
  };
}
