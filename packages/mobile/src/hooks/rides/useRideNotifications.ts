// Shows local notifications for socket events, and opens the ride or chat of a pressed one.
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters, type LocalNotification } from '../../adapters';
import {
  buildBookingNotification,
  buildChatNotification,
  buildMatchNotification,
  parseTarget,
  type NotificationTarget,
} from '../../helpers/rideNotifications';
import type { ServerFrame } from '../../services/socketFrames';
import { useCurrentUser } from '../account/useCurrentUser';
import { useIsInForeground } from '../common/useConnection';
import { useFormatters } from '../common/useFormatters';
import { useOpenReminder } from '../plan/useOpenReminder';
import { useServerFrames } from './useRideSocket';

function getRecordId({ name, params }: NotificationTarget): string {
  return name === 'Chat' ? params.bookingId : params.offerId;
}

/** Call it from a screen of the root stack. */
export function useRideNotifications(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { notifications } = useDeviceAdapters();
  const openReminder = useOpenReminder();
  const user = useCurrentUser();
  const isInForeground = useIsInForeground();

  const buildFrameNotification = ({
    event,
    data,
  }: ServerFrame): LocalNotification | undefined => {
    if (event === 'chat.message' && user?.chatNotificationsEnabled) {
      return data.senderId === user.id
        ? undefined
        : buildChatNotification(t, data);
    }
    if (event === 'booking.state' && user?.rideNotificationsEnabled) {
      return buildBookingNotification(t, formatters, data);
    }
    // The user asked for this one explicitly, whatever the general setting.
    if (event === 'subscription.match') {
      return buildMatchNotification(t, formatters, data);
    }
    return undefined;
  };

  const isOnScreen = ({ data }: LocalNotification): boolean => {
    const target = parseTarget(data);
    const topRoute = navigation.getState()?.routes.at(-1);
    return (
      isInForeground &&
      !!target &&
      topRoute?.name === target.name &&
      getRecordId(topRoute as NotificationTarget) === getRecordId(target)
    );
  };

  useServerFrames(frame => {
    const notification = buildFrameNotification(frame);
    if (notification && !isOnScreen(notification)) {
      void notifications.display(notification);
    }
  });

  useEffect(
    () =>
      notifications.subscribeToPresses(({ actionId, data }) => {
        const target = actionId === null ? parseTarget(data) : undefined;
        if (target?.name === 'Chat') {
          navigation.navigate('Chat', target.params, { pop: true });
        } else if (target) {
          navigation.navigate('RideDetail', target.params, { pop: true });
        } else {
          openReminder(data);
        }
      }),
    [notifications, navigation, openReminder]
  );
}
