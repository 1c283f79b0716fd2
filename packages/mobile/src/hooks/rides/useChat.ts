// One booking's chat: history, pending messages, read marker and sending.
import { useCallback, useEffect, useMemo } from 'react';
import { useDeviceAdapters } from '../../adapters';
import { createIdempotencyKey } from '../../helpers/idempotencyKey';
import { getChatNotificationId } from '../../helpers/rideNotifications';
import { bookingsApi } from '../../services/bookingsApi';
import { chatApi } from '../../services/chatApi';
import type { ChatMessage } from '../../services/generated';
import { zNewChatMessageRequest } from '../../services/generated/zod.gen';
import { getServerTime } from '../../services/serverClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageSent, messageSettled } from '../../store/ridesSlice';
import { useCurrentUser } from '../account/useCurrentUser';
import { useIsOffline, useIsScreenVisible } from '../common/useConnection';
import { usePagedList } from '../common/usePagedList';
import { useIsSocketReady, useRideSocket } from './useRideSocket';

export const MAX_MESSAGE_LENGTH = zNewChatMessageRequest.shape.text.maxLength!;

export type SendingBlocker = 'closed' | 'offline' | 'reconnecting';

function useReadMarker(bookingId: string, lastMessageId?: string): void {
  const { notifications } = useDeviceAdapters();
  const [markMessagesRead] = chatApi.useMarkMessagesReadMutation();
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isVisible && !isOffline && lastMessageId) {
      void markMessagesRead({ bookingId, lastMessageId });
      void notifications.cancel(getChatNotificationId(bookingId));
    }
  }, [
    bookingId,
    lastMessageId,
    isVisible,
    isOffline,
    markMessagesRead,
    notifications,
  ]);
}

function usePendingMessages(bookingId: string, messages?: ChatMessage[]) {
  const dispatch = useAppDispatch();
  const outbox = useAppSelector(state => state.rides.outbox);
  const storedIds = useMemo(
    () => new Set(messages?.map(({ clientMessageId }) => clientMessageId)),
    [messages]
  );
  // The history also acknowledges a message whose socket acknowledgement was lost.
  useEffect(() => {
    outbox
      .filter(({ clientMessageId }) => storedIds.has(clientMessageId))
      .forEach(({ clientMessageId }) =>
        dispatch(messageSettled(clientMessageId))
      );
  }, [outbox, storedIds, dispatch]);
  return outbox.filter(
    message =>
      message.bookingId === bookingId && !storedIds.has(message.clientMessageId)
  );
}

export type ChatState = ReturnType<typeof useChat>;

export function useChat(bookingId: string) {
  const dispatch = useAppDispatch();
  const socket = useRideSocket();
  const isSocketReady = useIsSocketReady();
  const isOffline = useIsOffline();
  const userId = useCurrentUser()?.id;
  const booking = bookingsApi.useGetBookingQuery(bookingId).currentData;
  const history = usePagedList(
    chatApi.useListMessagesInfiniteQuery(bookingId, {
      refetchOnMountOrArgChange: true,
    })
  );
  const pendingMessages = usePendingMessages(bookingId, history.items);
  useReadMarker(
    bookingId,
    history.items?.find(({ senderId }) => senderId !== userId)?.id
  );

  const getSendingBlocker = (): SendingBlocker | undefined => {
    if (booking?.chatThread.canSendMessages === false) {
      return 'closed';
    }
    if (isOffline) {
      return 'offline';
    }
    return isSocketReady ? undefined : 'reconnecting';
  };

  /** Pass the `clientMessageId` of a failed message to send it again. */
  const sendMessage = useCallback(
    (text: string, clientMessageId = createIdempotencyKey()) => {
      const sentAt = getServerTime();
      dispatch(messageSent({ bookingId, text, clientMessageId, sentAt }));
      socket.sendFrame({
        channel: `booking:${bookingId}`,
        event: 'chat.send',
        data: { text, clientMessageId },
      });
    },
    [bookingId, socket, dispatch]
  );

  return {
    userId,
    booking,
    history,
    pendingMessages,
    sendingBlocker: getSendingBlocker(),
    sendMessage,
    discardMessage: (clientMessageId: string) =>
      void dispatch(messageSettled(clientMessageId)),
  };
}
