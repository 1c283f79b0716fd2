// Builds the local notifications for socket events and rides, and reads their targets back.
import type { TFunction } from 'i18next';
import type { LocalNotification } from '../adapters';
import type {
  BookingDetail,
  BookingStateEvent,
  ChatMessage,
  SubscriptionMatchEvent,
} from '../services/generated';
import type { Formatters } from './formatters';
import { getFirstName, getShortName, type RideTarget } from './rides';
import { formatClockTime } from './time';

export type NotificationTarget =
  | { name: 'RideDetail'; params: RideTarget }
  | { name: 'Chat'; params: { bookingId: string } };

type ChannelId = 'rides' | 'chat' | 'sharing';

export function buildNotification(
  t: TFunction,
  channelId: ChannelId,
  target: NotificationTarget,
  content: Pick<LocalNotification, 'id' | 'title' | 'body'>
): LocalNotification {
  return {
    ...content,
    channel: { id: channelId, name: t(`rideAlerts.channels.${channelId}`) },
    data: { target: JSON.stringify(target) },
  };
}

/** Returns undefined for another feature's notification. */
export function parseTarget(
  data: LocalNotification['data']
): NotificationTarget | undefined {
  return data?.target
    ? (JSON.parse(data.target) as NotificationTarget)
    : undefined;
}

export function getRideTarget(offerId: string): NotificationTarget {
  return { name: 'RideDetail', params: { offerId } };
}

export function getChatNotificationId(bookingId: string): string {
  return `chat:${bookingId}`;
}

export function getReminderId(offerId: string): string {
  return `ride-reminder:${offerId}`;
}

export function buildChatNotification(
  t: TFunction,
  { bookingId, senderName, text }: ChatMessage
): LocalNotification {
  return buildNotification(
    t,
    'chat',
    { name: 'Chat', params: { bookingId } },
    { id: getChatNotificationId(bookingId), title: senderName, body: text }
  );
}

/** Returns undefined for a change that the recipient made or needs not act on. */
export function buildBookingNotification(
  t: TFunction,
  { formatDayAndTime }: Formatters,
  event: BookingStateEvent
): LocalNotification | undefined {
  const { change, role } = event;
  const isUnanswered = event.endReason === 'unanswered';
  if (
    event.isOwnAction ||
    change === 'completed' ||
    change === 'droppedOff' ||
    (isUnanswered && role === 'driver')
  ) {
    return undefined;
  }
  const needsFallback =
    role === 'passenger' && (change === 'declined' || change === 'cancelled');
  const time = formatDayAndTime(event.pickupAt);
  return buildNotification(t, 'rides', getRideTarget(event.offerId), {
    id: `booking:${event.bookingId}`,
    title: t(`rideAlerts.booking.${isUnanswered ? 'unanswered' : change}`, {
      name: getFirstName(event.counterpartName),
    }),
    body: needsFallback ? t('rideAlerts.fallback', { time }) : time,
  });
}

export function buildMatchNotification(
  t: TFunction,
  { formatDayAndTime }: Formatters,
  { offerId, start, end, pickup, dropoff, ...event }: SubscriptionMatchEvent
): LocalNotification {
  return buildNotification(
    t,
    'rides',
    {
      name: 'RideDetail',
      params: { offerId, from: start, to: end, pickup, dropoff },
    },
    {
      id: `match:${offerId}`,
      title: t('rideAlerts.match', { name: getFirstName(event.driverName) }),
      body: `${formatDayAndTime(event.pickupAt)} · ${getShortName(pickup.name)}`,
    }
  );
}

export function buildReminder(
  t: TFunction,
  { role, offer, pickup, pickupAt }: BookingDetail
): LocalNotification {
  const isDriver = role === 'driver';
  const values = {
    name: getFirstName(offer.driver.displayName),
    time: formatClockTime(isDriver ? offer.departAt : pickupAt),
    place: getShortName(isDriver ? offer.meetingPointName : pickup.name),
  };
  return buildNotification(t, 'rides', getRideTarget(offer.id), {
    id: getReminderId(offer.id),
    title: t(`rideAlerts.reminder.${role}.title`, values),
    body: t(`rideAlerts.reminder.${role}.body`, values),
  });
}
