// Sends the driver's position under an ongoing notification, whichever screen or app is in front.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters, type DevicePosition } from '../../adapters';
import { createIdempotencyKey } from '../../helpers/idempotencyKey';
import {
  buildNotification,
  getRideTarget,
} from '../../helpers/rideNotifications';
import { SECOND_MS, toEpochMs } from '../../helpers/time';
import { chatApi } from '../../services/chatApi';
import { offersApi } from '../../services/offersApi';
import { getServerTime } from '../../services/serverClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  positionSent,
  sharingStopped,
  type SharedTrip,
} from '../../store/liveTripSlice';
import { useRideSocket, useServerFrames } from './useRideSocket';

const SEND_INTERVAL_MS = 10 * SECOND_MS;
const FINAL_ERROR_CODES = ['offer_ended', 'not_found'];

function usePositionUpdates(trip: SharedTrip | null): void {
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

function useOngoingNotification(trip: SharedTrip | null): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDeviceAdapters();

  const announceDelay = async (offerId: string): Promise<void> => {
    const { bookings } = await dispatch(
      offersApi.endpoints.getOffer.initiate(offerId, { subscribe: false })
    ).unwrap();
    const text = t('chat.phrases.late');
    await Promise.all(
      bookings
        .filter(booking => booking.state === 'confirmed')
        .filter(booking => !booking.isDroppedOff)
        .map(({ id: bookingId }) =>
          dispatch(
            chatApi.endpoints.sendMessage.initiate({
              bookingId,
              body: { text, clientMessageId: createIdempotencyKey() },
            })
          ).unwrap()
        )
    );
  };

  const endTrip = async (offerId: string): Promise<void> => {
    dispatch(sharingStopped(offerId));
    await dispatch(
      offersApi.endpoints.completeOffer.initiate(offerId)
    ).unwrap();
  };

  const runAction = useEffectEvent(
    (offerId: string, actionId: 'late' | 'end') => {
      const showResult = (result: 'lateSent' | `${typeof actionId}Failed`) =>
        notifications.display(
          buildNotification(t, 'sharing', getRideTarget(offerId), {
            id: 'sharing-result',
            title: t(`rideAlerts.sharing.${result}.title`),
            body: t(`rideAlerts.sharing.${result}.body`),
          })
        );
      const action =
        actionId === 'late'
          ? announceDelay(offerId).then(() => showResult('lateSent'))
          : endTrip(offerId);
      action.catch(() => showResult(`${actionId}Failed`));
    }
  );

  const startNotification = useEffectEvent((offerId: string) =>
    notifications.startOngoing({
      ...buildNotification(t, 'sharing', getRideTarget(offerId), {
        id: 'sharing',
        title: t('rideAlerts.sharing.title'),
        body: t('rideAlerts.sharing.body'),
      }),
      actions: [
        { id: 'late', title: t('chat.phrases.late') },
        { id: 'end', title: t('rideDetail.sharing.end') },
      ],
    })
  );

  useEffect(() => {
    if (!trip) {
      return;
    }
    void startNotification(trip.offerId);
    const unsubscribe = notifications.subscribeToPresses(({ actionId }) => {
      if (actionId === 'late' || actionId === 'end') {
        runAction(trip.offerId, actionId);
      }
    });
    return () => {
      unsubscribe();
      void notifications.stopOngoing();
    };
  }, [trip, notifications]);
}

export function useSharingService(): void {
  const dispatch = useAppDispatch();
  const trip = useAppSelector(state => state.liveTrip.sharedTrip);
  usePositionUpdates(trip);
  useOngoingNotification(trip);

  useServerFrames(({ channel, event, data }) => {
    const hasEnded =
      (event === 'offer.state' &&
        (data.state === 'completed' || data.state === 'cancelled')) ||
      (event === 'error' && FINAL_ERROR_CODES.includes(data.code));
    if (hasEnded && trip && channel === `offer:${trip.offerId}`) {
      dispatch(sharingStopped(trip.offerId));
    }
  });
}
