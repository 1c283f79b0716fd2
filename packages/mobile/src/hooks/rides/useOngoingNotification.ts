// The notification that stays while a trip is shared, and its actions.
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../adapters';
import { createIdempotencyKey } from '../../helpers/idempotencyKey';
import {
  buildNotification,
  getRideTarget,
} from '../../helpers/rideNotifications';
import { chatApi } from '../../services/chatApi';
import { offersApi } from '../../services/offersApi';
import { useAppDispatch } from '../../store/hooks';
import { sharingStopped, type SharedTrip } from '../../store/liveTripSlice';

export function useOngoingNotification(trip: SharedTrip | null): void {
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
