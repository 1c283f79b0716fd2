// Local notifications for socket events, and the reminders of confirmed rides.
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fakeApi,
  renderApp,
} from '../support/renderWithProviders';
import {
  buildBookedOffer,
  buildBookingFrame,
  buildMessage,
  buildMessageFrame,
  buildOwnOffer,
  OFFER_ID,
} from '../support/rideFixtures';
import { toTimestamp } from '../support/routeFixtures';
import { TEST_USER } from '../support/userFixtures';
import { pressNotification, receiveFrame, serveRides } from './rideActions';

const MESSAGE = buildMessage(1, 'Coming');

it.each([
  [buildBookingFrame(), 'Markus confirmed your seat', /Your seat is booked/],
  [buildMessageFrame(MESSAGE), 'Markus Huber', 'Running 5 min late'],
])(
  'notifies about event %# and opens its screen on a press',
  async (frame, expectedTitle, expectedText) => {
    serveRides({ offer: buildBookedOffer() });
    const device = await renderApp();

    await receiveFrame(device, frame);
    const [{ title, data }] = device.notifications.display.mock.lastCall;
    await pressNotification(device, data);

    expect(title).toBe(expectedTitle);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

it('does not notify about the user’s own actions', async () => {
  serveRides();
  const device = await renderApp();

  await receiveFrame(device, buildBookingFrame({ isOwnAction: true }));
  await receiveFrame(
    device,
    buildMessageFrame({ ...MESSAGE, senderId: TEST_USER.id })
  );

  expect(device.notifications.display).not.toHaveBeenCalled();
});

it('honours the switches in Profile', async () => {
  serveRides({ offer: buildBookedOffer() });
  fakeApi.onGet('/me').reply(200, {
    ...TEST_USER,
    rideNotificationsEnabled: false,
    chatNotificationsEnabled: false,
  });
  const device = await renderApp();

  await receiveFrame(device, buildBookingFrame());
  await receiveFrame(device, buildMessageFrame(MESSAGE));

  expect(device.notifications.display).not.toHaveBeenCalled();
  expect(device.notifications.schedule).not.toHaveBeenCalled();
});

it.each([
  ['Markus picks you up at 09:00', buildBookedOffer()],
  ['You drive at 09:00', buildOwnOffer()],
])('schedules "%s" for the start of sharing', async (title, offer) => {
  serveRides({ offer });

  const device = await renderApp();

  expect(device.notifications.schedule).toHaveBeenLastCalledWith(
    expect.objectContaining({ title }),
    new Date(toTimestamp('08:45'))
  );
});

it('cancels the reminder of a ride that was deleted while the app was closed', async () => {
  const server = serveRides({ offer: buildBookedOffer() });
  const { cacheStorage } = await renderApp();
  await advanceTime(1000);
  screen.unmount();
  server.offer = undefined;

  const device = await renderApp({ cacheStorage });

  expect(device.notifications.cancel).toHaveBeenCalledWith(
    `ride-reminder:${OFFER_ID}`
  );
});
