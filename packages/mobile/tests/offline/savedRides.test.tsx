// Booked and offered rides without a connection.
import { screen } from '@testing-library/react-native';
import {
  openRide,
  openRidesTab,
  receiveFrame,
  serveRides,
  setConnected,
} from '../rides/rideActions';
import {
  advanceTime,
  buildErrorBody,
  fakeApi,
  renderApp,
} from '../support/renderWithProviders';
import {
  buildBookedOffer,
  buildBookingFrame,
  buildOwnOffer,
  MARKUS,
} from '../support/rideFixtures';

function disconnectApi() {
  fakeApi.reset();
  fakeApi.onAny().networkError();
}

/** Closes the app and returns the options that start it again without a network. */
async function closeApp({ cacheStorage }) {
  await advanceTime(100);
  screen.unmount();
  disconnectApi();
  return { cacheStorage, isConnected: false };
}

/** Opens only the Plan tab while the server holds `offer`. */
async function saveRide(offer) {
  serveRides({ offer });
  return closeApp(await renderApp());
}

test('My bookings lists a booking after an offline restart', async () => {
  await openRidesTab('My bookings', await saveRide(buildBookedOffer()));

  expect(screen.getByTestId('booking-card')).toHaveTextContent(
    /Parkplatz Dornach/
  );
});

test('Ride detail shows a booked ride that was never opened', async () => {
  await openRide({}, await saveRide(buildBookedOffer()));

  expect(screen.getByText('Blue Octavia')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
});

test('Ride detail shows a driver their passengers', async () => {
  await openRide({}, await saveRide(buildOwnOffer()));

  expect(screen.getByText(MARKUS.displayName)).toBeVisible();
});

test('a booking that was cancelled while the app ran is saved as cancelled', async () => {
  const server = serveRides({ offer: buildBookedOffer() });
  const device = await renderApp();
  const booking = { state: 'cancelled', endReason: 'cancelledByDriver' };
  server.offer = buildBookedOffer(booking);
  await receiveFrame(
    device,
    buildBookingFrame({ ...booking, change: 'cancelled' })
  );

  await openRidesTab('My bookings', await closeApp(device));

  expect(screen.getByTestId('booking-card')).toHaveTextContent(/Cancelled/);
});

test('the server’s list replaces the saved one when the network returns', async () => {
  const device = await openRidesTab(
    'My bookings',
    await saveRide(buildBookedOffer())
  );
  fakeApi.reset();
  serveRides();

  await setConnected(device, true);

  expect(screen.queryByTestId('booking-card')).toBeNull();
});

test('the end of the session removes the saved rides', async () => {
  const { cacheStorage } = await saveRide(buildBookedOffer());
  const readStorage = () => cacheStorage.values.get('persist:pendlo');
  expect(readStorage()).toContain(MARKUS.displayName);
  fakeApi.reset();
  fakeApi.onAny().reply(401, buildErrorBody('not_authenticated'));

  await renderApp({ cacheStorage });
  await advanceTime(100);

  expect(readStorage()).not.toContain(MARKUS.displayName);
});

test('storage written by version 1.0.0, without saved rides, opens', async () => {
  const options = await saveRide(buildBookedOffer());
  const { values } = options.cacheStorage;
  const { savedRides: _savedRides, ...slices } = JSON.parse(
    values.get('persist:pendlo')
  );
  values.set('persist:pendlo', JSON.stringify(slices));

  await renderApp(options);

  expect(screen.getByText('Stahlstraße 21')).toBeVisible();
});
