// Endpoints for a booking's chat history.
import { callApi } from './callApi';
import {
  listMessages,
  markMessagesRead,
  sendMessage,
  type ChatMessage,
  type NewChatMessageRequest,
  type PaginatedChatMessageList,
} from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { ridesApi, UNREAD_COUNT_TAGS } from './ridesApi';

export const chatApi = ridesApi.injectEndpoints({
  endpoints: build => ({
    listMessages: build.infiniteQuery<PaginatedChatMessageList, string, string>(
      {
        infiniteQueryOptions: CURSOR_PAGINATION,
        queryFn: ({ queryArg: bookingId, pageParam }, context) =>
          callApi(context, options =>
            listMessages({
              ...options,
              path: { booking_id: bookingId },
              query: { cursor: pageParam || undefined },
            })
          ),
        providesTags: ['Messages'],
      }
    ),
    /** For a notification action, which must also work while the socket reconnects. */
    sendMessage: build.mutation<
      ChatMessage,
      { bookingId: string; body: NewChatMessageRequest }
    >({
      queryFn: ({ bookingId, body }, context) =>
        callApi(context, options =>
          sendMessage({ ...options, path: { booking_id: bookingId }, body })
        ),
    }),
    markMessagesRead: build.mutation<
      unknown,
      { bookingId: string; lastMessageId: string }
    >({
      queryFn: ({ bookingId, lastMessageId }, context) =>
        callApi(context, options =>
          markMessagesRead({
            ...options,
            path: { booking_id: bookingId },
            body: { lastMessageId },
          })
        ),
      invalidatesTags: (_result, error) => (error ? [] : UNREAD_COUNT_TAGS),
    }),
  }),
});
