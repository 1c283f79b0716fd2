// The driver's location sharing and its ongoing notification.
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fakeApi,
  getRequests,
} from '../support/renderWithProviders';
import {
  BOOKING_ID,
  buildMessage,
  buildOwnOffer,
  DESTINATION,
  MEETING_POINT,
  OFFER_ID,
} from '../support/rideFixtures';
import { toTimestamp } from '../support/routeFixtures';
import { pressButton } from '../support/userActions';
import {
  getSentBodies,
  openRide,
  pressNotification,
  receiveFrame,
  serveRides,
  type Device,
} from './rideActions';

const OFFER = buildOwnOffer({}, { departAt: toTimestamp('07:10') });

async function startSharing(options?: Parameters<typeof openRide>[1]) {
  serveRides({ offer: OFFER });
  fakeApi.onPost(`/offers/${OFFER_ID}/start`).reply(200, OFFER);
  const device = await openRide({}, options);
  await pressButton('Start sharing location');
  return device;
}

const countUpdates = (device: Device) =>
  device.socketServer.receivedFrames.length;

async function expectSharingToHaveStopped(device: Device) {
  const updateCount = countUpdates(device);
  await advanceTime(20_000);
  expect(countUpdates(device)).toBe(updateCount);
  expect(device.notifications.stopOngoing).toHaveBeenCalled();
}

it('offers no sharing more than 15 minutes before the departure', async () => {
  serveRides({ offer: buildOwnOffer({}, { departAt: toTimestamp('07:16') }) });

  await openRide();

  expect(
    screen.getByText('You can share your location from 07:01.')
  ).toBeOnTheScreen();
  expect(screen.queryByText('Start sharing location')).toBeNull();
});

it('sends a position at once and every 10 s, after the screen has closed', async () => {
  const device = await startSharing();

  await pressButton('Back');
  device.location.setPosition({ lat: 48.31, lon: 14.3, heading: 45 });
  await advanceTime(20_000);

  expect(countUpdates(device)).toBe(3);
  expect(device.socketServer.receivedFrames.at(-1)).toEqual({
    channel: `offer:${OFFER_ID}`,
    event: 'loc.update',
    data: { lat: 48.31, lon: 14.3, heading: 45 },
  });
});

it('never repeats a position when the GPS signal is lost', async () => {
  serveRides({ offer: OFFER });
  fakeApi.onPost(`/offers/${OFFER_ID}/start`).reply(200, OFFER);
  const device = await openRide();
  jest
    .spyOn(device.location, 'watchPosition')
    .mockImplementation(({ onPosition }) => {
      onPosition({ lat: 48.31, lon: 14.3, heading: null });
      return () => undefined;
    });

  await pressButton('Start sharing location');
  await advanceTime(61_000);

  expect(countUpdates(device)).toBe(1);
  expect(screen.getByText('Waiting for a GPS signal.')).toBeOnTheScreen();
});

it('does not start the offer without the location permission', async () => {
  await startSharing({ locationPermission: 'denied' });

  expect(
    screen.getByRole('button', { name: 'Open settings' })
  ).toBeOnTheScreen();
  expect(getRequests(`/offers/${OFFER_ID}/start`)).toEqual([]);
});

it('opens the meeting point in the navigation app', async () => {
  const device = await startSharing();

  await pressButton('Navigate to meeting point');

  expect(device.linking.openNavigationApp).toHaveBeenCalledWith(MEETING_POINT);
});

it('navigates to the destination once the car has reached the meeting point', async () => {
  const device = await startSharing();
  device.location.setPosition({ ...MEETING_POINT, heading: null });
  await advanceTime(10_000);

  await pressButton('Navigate to next stop');

  expect(device.linking.openNavigationApp).toHaveBeenCalledWith(DESTINATION);
});

it('shows an ongoing notification with "Running 5 min late" and "End trip"', async () => {
  const device = await startSharing();

  expect(device.notifications.startOngoing.mock.calls).toMatchObject([
    [{ actions: [{ title: 'Running 5 min late' }, { title: 'End trip' }] }],
  ]);
});

it('messages the passengers on the notification’s "Running 5 min late"', async () => {
  const path = `/bookings/${BOOKING_ID}/messages`;
  fakeApi.onPost(path).reply(201, buildMessage(1, 'Running 5 min late'));
  const device = await startSharing();

  await pressNotification(device, {}, 'late');

  expect(getSentBodies(path)).toMatchObject([{ text: 'Running 5 min late' }]);
});

it('stops on the notification’s "End trip", even when the request fails', async () => {
  fakeApi.onPost(`/offers/${OFFER_ID}/complete`).reply(500);
  const device = await startSharing();

  await pressNotification(device, {}, 'end');

  await expectSharingToHaveStopped(device);
  expect(device.notifications.display.mock.calls).toMatchObject([
    [{ title: 'Sharing has stopped' }],
  ]);
});

it.each([
  ['offer.state', { offerId: OFFER_ID, state: 'completed', seatsLeft: 2 }],
  ['error', { code: 'offer_ended', message: '', clientMessageId: null }],
])('stops when an %s event ends the offer', async (event, data) => {
  const device = await startSharing();

  await receiveFrame(device, { channel: `offer:${OFFER_ID}`, event, data });

  await expectSharingToHaveStopped(device);
});

it('stops when the session ends', async () => {
  const device = await startSharing();

  act(() => device.socketServer.closeConnections(4401));

  await expectSharingToHaveStopped(device);
});
