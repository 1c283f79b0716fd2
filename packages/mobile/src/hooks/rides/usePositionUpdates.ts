// Sends the driver's position over the socket every 10 s while a trip is shared.
import { useEffect } from 'react';
import { useDeviceAdapters, type DevicePosition } from '../../adapters';
import { SECOND_MS, toEpochMs } from '../../helpers/time';
import { getServerTime } from '../../services/serverClock';
import { useAppDispatch } from '../../store/hooks';
import {
  positionSent,
  sharingStopped,
  type SharedTrip,
} from '../../store/liveTripSlice';
import { useRideSocket } from './useRideSocket';

const SEND_INTERVAL_MS = 10 * SECOND_MS;

export function usePositionUpdates(trip: SharedTrip | null): void {
  const dispatch = useAppDispatch();
  const socket = useRideSocket();
  const { location } = useDeviceAdapters();

  useEffect(() => {
    if (!trip) {
      return;
    }
    let latestPosition: DevicePosition | null = null;
    let isUpdateDue = true;
    const sendDueUpdate = (): void => {
      if (
        isUpdateDue &&
        latestPosition &&
        socket.sendFrame({
          channel: `offer:${trip.offerId}`,
          event: 'loc.update',
          data: latestPosition,
        })
      ) {
        dispatch(positionSent({ ...latestPosition, sentAt: getServerTime() }));
        isUpdateDue = false;
        latestPosition = null;
      }
    };
    const stopWatching = location.watchPosition({
      continuesInBackground: true,
      onPosition(position) {
        latestPosition = position;
        sendDueUpdate();
      },
    });
    const timer = setInterval(() => {
      if (getServerTime() >= toEpochMs(trip.completesAt)) {
        dispatch(sharingStopped(trip.offerId));
        return;
      }
      isUpdateDue = true;
      sendDueUpdate();
      // The server dates a position by its arrival, so an old one must never be sent.
      latestPosition = null;
    }, SEND_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [trip, location, socket, dispatch]);
}
