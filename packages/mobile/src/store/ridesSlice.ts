// Ride state that survives a restart: unacknowledged chat messages and scheduled reminders.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PendingMessage {
  clientMessageId: string;
  bookingId: string;
  text: string;
  /** The time of the latest attempt, in epoch milliseconds. */
  sentAt: number;
  isRefused?: boolean;
}

interface RidesState {
  /** Newest first. */
  outbox: PendingMessage[];
  remindedOfferIds: string[];
}

const initialState: RidesState = { outbox: [], remindedOfferIds: [] };

export const ridesSlice = createSlice({
  name: 'rides',
  initialState,
  reducers: {
    messageSent(state, { payload: message }: PayloadAction<PendingMessage>) {
      state.outbox = [
        message,
        ...state.outbox.filter(
          ({ clientMessageId }) => clientMessageId !== message.clientMessageId
        ),
      ];
    },
    messageRefused(state, action: PayloadAction<string>) {
      const message = state.outbox.find(
        ({ clientMessageId }) => clientMessageId === action.payload
      );
      if (message) {
        message.isRefused = true;
      }
    },
    /** The server has stored the message, or the user has discarded it. */
    messageSettled(state, action: PayloadAction<string>) {
      state.outbox = state.outbox.filter(
        ({ clientMessageId }) => clientMessageId !== action.payload
      );
    },
    remindersScheduled(state, action: PayloadAction<string[]>) {
      state.remindedOfferIds = action.payload;
    },
  },
});

export const {
  messageSent,
  messageRefused,
  messageSettled,
  remindersScheduled,
} = ridesSlice.actions;
