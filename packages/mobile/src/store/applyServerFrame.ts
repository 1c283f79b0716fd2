// Applies a socket event to the store and the API cache.
import { QueryStatus } from '@reduxjs/toolkit/query';
import { chatApi } from '../services/chatApi';
import type { ChatMessage } from '../services/generated';
import {
  RIDE_CHANGE_TAGS,
  ridesApi,
  UNREAD_COUNT_TAGS,
} from '../services/ridesApi';
import type { ServerFrame } from '../services/socketFrames';
import type { AppDispatch, RootState } from '.';
import { carMoved } from './liveTripSlice';
import { messageRefused, messageSettled } from './ridesSlice';

type Thunk = (dispatch: AppDispatch, getState: () => RootState) => void;

const { invalidateTags } = ridesApi.util;

function addMessage(message: ChatMessage): Thunk {
  return (dispatch, getState) => {
    const { bookingId, clientMessageId } = message;
    dispatch(
      chatApi.util.updateQueryData('listMessages', bookingId, ({ pages }) => {
        const isKnown = pages.some(({ results }) =>
          results.some(({ id }) => id === message.id)
        );
        if (!isKnown) {
          pages[0]?.results.unshift(message);
        }
      })
    );
    const state = getState();
    const history = chatApi.endpoints.listMessages.select(bookingId)(
      state as never
    );
    // A response that is still on its way may predate the message.
    if (history.status === QueryStatus.pending) {
      dispatch(invalidateTags(['Messages']));
    }
    const isAcknowledgement = state.rides.outbox.some(
      pending => pending.clientMessageId === clientMessageId
    );
    dispatch(
      isAcknowledgement
        ? messageSettled(clientMessageId)
        : invalidateTags([...UNREAD_COUNT_TAGS])
    );
  };
}

export function applyServerFrame({ event, data }: ServerFrame): Thunk {
  return dispatch => {
    switch (event) {
      case 'chat.message':
        dispatch(addMessage(data));
        break;
      case 'loc.update':
        dispatch(carMoved(data));
        break;
      case 'booking.state':
      case 'offer.state':
      case 'subscription.match':
        dispatch(invalidateTags([...RIDE_CHANGE_TAGS]));
        break;
      case 'error':
        if (data.clientMessageId) {
          dispatch(messageRefused(data.clientMessageId));
        }
        break;
    }
  };
}
