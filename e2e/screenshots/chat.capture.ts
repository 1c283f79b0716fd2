// Chat.
import { API_URL, test } from '../support/index.ts';
import { createBookedRide, openFirstBooking } from '../support/rides.ts';
import {
  captureLoadingAndError,
  captureOffline,
  pressLastButton,
  shiftAppClock,
  waitForText,
} from './actions.ts';
import { captureState } from './capture.ts';

test('chat', async ({ createUser, openApp }) => {
  const { driver, passenger, bookingId } = await createBookedRide(createUser);
  const messagesPath = `/bookings/${bookingId}/messages`;
  const page = await openApp(passenger);
  await openFirstBooking(page);
  await captureLoadingAndError(page, 'chat', messagesPath, () =>
    pressLastButton(page, /^Message$/)
  );
  await waitForText(page, 'No messages yet');
  await captureState(page, 'chat-empty');

  for (const [sender, text] of [
    [passenger, 'Thanks for the lift! Where exactly do you stop?'],
    [driver, 'Right at the stop, on the side of the bakery.'],
    [passenger, 'Perfect, see you there.'],
    [driver, 'Running 5 min late'],
  ] as const) {
    await sender.api.post(messagesPath, { text });
  }
  await page.getByRole('article', { name: 'Running 5 min late' }).waitFor();
  await captureState(page, 'chat');
  await captureOffline(page, 'chat');

  await driver.api.post(`/bookings/${bookingId}/cancel`);
  await waitForText(page, 'its chat is closed');
  await captureState(page, 'chat-closed');
});

test('unacknowledged message', async ({ createUser, openApp }) => {
  const { passenger } = await createBookedRide(createUser);
  const page = await openApp(passenger);
  await page.routeWebSocket(
    url => url.host === new URL(API_URL).host,
    socket => {
      const server = socket.connectToServer();
      socket.onMessage(frame => {
        if (!frame.includes('chat.send')) {
          server.send(frame);
        }
      });
    }
  );
  await page.reload();
  await openFirstBooking(page);
  await pressLastButton(page, /^Message$/);

  await pressLastButton(page, 'On my way');
  // The capture can outlast the acknowledgement timeout of 10 s.
  await shiftAppClock(page, -5);
  await waitForText(page, 'Sending');
  await captureState(page, 'chat-sending');

  await shiftAppClock(page, 6);
  await waitForText(page, 'Not sent');
  await captureState(page, 'chat-failed');
});
