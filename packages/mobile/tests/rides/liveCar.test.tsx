// The arrival sheet, driven by scripted socket events.
import { screen } from '@testing-library/react-native';
import * as rideFacts from '../../src/components/rideDetail/RideFacts';
import { advanceTime } from '../support/renderWithProviders';
import {
  buildBookedOffer,
  buildBookingFrame,
  buildLocation,
  buildLocationFrame,
} from '../support/rideFixtures';
import { toTimestamp } from '../support/routeFixtures';
import { openRide, receiveFrame, serveRides } from './rideActions';

const DEPARTURE = { departAt: toTimestamp('07:10') };

async function openTrip(
  location: ReturnType<typeof buildLocation> | null = buildLocation()
) {
  const server = serveRides({
    offer: buildBookedOffer({}, DEPARTURE),
    location,
  });
  return { server, device: await openRide() };
}

const getArrival = () => screen.getByTestId('arrival');
const getCar = () => screen.getByTestId('map-marker-car');

it('says that the driver has not started sharing', async () => {
  await openTrip(null);

  expect(getArrival()).toHaveTextContent(
    /Pickup in 10 minMarkus isn’t sharing their location yet/
  );
});

it('follows the car through the approach, the pickup and the ride', async () => {
  const { device } = await openTrip(null);

  device.socketServer.replayScript([
    { ...buildLocationFrame({ etaAt: toTimestamp('07:14') }), afterMs: 1000 },
    { ...buildLocationFrame({ phase: 'atPickup' }), afterMs: 2000 },
    {
      ...buildLocationFrame({ phase: 'onBoard', etaAt: toTimestamp('07:30') }),
      afterMs: 3000,
    },
  ]);

  for (const expectedText of [
    /Arriving in 14 min07:14 at Parkplatz Dornach · 4 min late/,
    /Markus is here/,
    /30 min to go07:30 at Werkstor A · on time/,
  ]) {
    await advanceTime(1000);
    expect(getArrival()).toHaveTextContent(expectedText);
  }
});

it('keeps the marker’s heading when a position has none', async () => {
  const { device } = await openTrip();

  await receiveFrame(
    device,
    buildLocationFrame({ lat: 48.335, heading: null })
  );

  expect(getCar()).toHaveProp(
    'position',
    expect.objectContaining({ lat: 48.335 })
  );
  expect(getCar()).toHaveProp('rotationDegrees', 90);
});

it('shows "Last seen n min ago" instead of an old ETA', async () => {
  await openTrip(buildLocation({ at: toTimestamp('06:57') }));

  expect(getArrival()).toHaveTextContent(/^Last seen 3 min ago/);
});

it('moves the car without re-rendering the sheet or moving the camera', async () => {
  const renderFacts = jest.spyOn(rideFacts, 'RideFacts');
  const { device } = await openTrip();
  expect(renderFacts).toHaveBeenCalled();
  renderFacts.mockClear();
  device.mapCamera.fitToPoints.mockClear();

  await receiveFrame(device, buildLocationFrame({ lat: 48.335 }));

  expect(renderFacts).not.toHaveBeenCalled();
  expect(device.mapCamera.fitToPoints).not.toHaveBeenCalled();
});

it('removes the car after the drop-off', async () => {
  const { server, device } = await openTrip();

  server.offer = buildBookedOffer({ isDroppedOff: true }, DEPARTURE);
  await receiveFrame(device, buildBookingFrame({ change: 'droppedOff' }));

  expect(screen.queryByTestId('map-marker-car')).toBeNull();
  expect(screen.getByText('Completed')).toBeOnTheScreen();
});
