// Chat: sending, acknowledgement, failure, reconnection and the read marker.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderWithProviders';
import {
  BOOKING_ID,
  buildBookedOffer,
  buildMessage,
  buildMessageFrame,
} from '../support/rideFixtures';
import { pressButton } from '../support/userActions';
import { TEST_USER } from '../support/userFixtures';
import {
  getSentBodies,
  openChat,
  receiveFrame,
  serveRides,
  setConnected,
  type Device,
} from './rideActions';

const PHRASE = "I'm at the meeting point";

async function openEmptyChat() {
  const server = serveRides({ offer: buildBookedOffer() });
  return { server, device: await openChat() };
}

function buildStoredMessage(device: Device) {
  const { text, clientMessageId } = device.socketServer.receivedFrames[0]!
    .data as Record<string, string>;
  return buildMessage(1, text!, { clientMessageId, senderId: TEST_USER.id });
}

const listBubbleLabels = () =>
  screen.getAllByRole('article').map(bubble => bubble.props['aria-label']);

it('sends trimmed text on the booking’s channel', async () => {
  const { device } = await openEmptyChat();

  fireEvent.changeText(screen.getByLabelText('Write a message'), ' Hi \n');
  await pressButton('Send');

  expect(device.socketServer.receivedFrames).toEqual([
    {
      channel: `booking:${BOOKING_ID}`,
      event: 'chat.send',
      data: { text: 'Hi', clientMessageId: expect.any(String) },
    },
  ]);
});

it('replaces a pending message with its acknowledgement', async () => {
  const { device } = await openEmptyChat();
  await pressButton(PHRASE);
  expect(listBubbleLabels()).toEqual([`You: ${PHRASE}, Sending …`]);

  await receiveFrame(device, buildMessageFrame(buildStoredMessage(device)));

  expect(listBubbleLabels()).toEqual([`You: ${PHRASE}, 06:50`]);
});

it('resends an unacknowledged message with the same clientMessageId', async () => {
  const { device } = await openEmptyChat();
  await pressButton(PHRASE);
  await advanceTime(11_000);

  await pressButton('Retry');

  const [first, second] = device.socketServer.receivedFrames;
  expect(second).toEqual(first);
});

it('marks a refused message as not sent', async () => {
  const { device } = await openEmptyChat();
  await pressButton(PHRASE);
  const { clientMessageId } = buildStoredMessage(device);

  await receiveFrame(device, {
    channel: `booking:${BOOKING_ID}`,
    event: 'error',
    data: { code: 'throttled', message: '', clientMessageId },
  });

  expect(listBubbleLabels()).toEqual([`You: ${PHRASE}, Not sent`]);
});

it('disables sending while the socket reconnects', async () => {
  const { device } = await openEmptyChat();

  act(() => device.socketServer.closeConnections());

  expect(screen.getByText('Reconnecting …')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: PHRASE })).toBeDisabled();
});

it('reloads missed messages and a lost acknowledgement after reconnecting', async () => {
  const { server, device } = await openEmptyChat();
  await pressButton(PHRASE);

  act(() => device.socketServer.closeConnections());
  server.messages = [buildMessage(2, 'Coming'), buildStoredMessage(device)];
  await advanceTime(1000);

  expect(listBubbleLabels()).toEqual([
    'Markus Huber: Coming, 06:50',
    `You: ${PHRASE}, 06:50`,
  ]);
});

it('keeps the draft and gives the reason while offline', async () => {
  const { device } = await openEmptyChat();
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Hi');

  await setConnected(device, false);

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByDisplayValue('Hi')).toBeOnTheScreen();
});

it('marks an incoming message as read without a notification', async () => {
  const { device } = await openEmptyChat();
  const message = buildMessage(1, 'Coming');

  await receiveFrame(device, buildMessageFrame(message));

  expect(getSentBodies(`/bookings/${BOOKING_ID}/messages/read`)).toEqual([
    { lastMessageId: message.id },
  ]);
  expect(device.notifications.display).not.toHaveBeenCalled();
});

it('is read-only after the booking has ended', async () => {
  serveRides({
    offer: buildBookedOffer({
      state: 'declined',
      endReason: 'declinedByDriver',
    }),
  });

  await openChat();

  expect(screen.getByText(/its chat is closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});
