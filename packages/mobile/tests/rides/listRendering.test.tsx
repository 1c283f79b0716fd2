// Which cards of the Rides tab re-render.
import { StopList } from '../../src/components/rides/StopList';
import { fakeApi } from '../support/renderWithProviders';
import {
  buildBookingFrame,
  buildId,
  buildOffer,
} from '../support/rideFixtures';
import { openRidesTab, receiveFrame, serveRides } from './rideActions';

// Each render of a card renders its stops once.
jest.mock('../../src/components/rides/StopList', () => ({
  StopList: jest.fn(() => null),
}));

const FIRST_OFFER = buildOffer({ availability: 'own' });
const SECOND_OFFER = {
  ...FIRST_OFFER,
  id: buildId(9),
  destinationName: 'Werkstor B',
};

function replyWithOffers(...results) {
  fakeApi.onGet('/offers').reply(200, { results });
}

test('a refresh re-renders only the offer that changed', async () => {
  serveRides();
  replyWithOffers(FIRST_OFFER, SECOND_OFFER);
  const device = await openRidesTab('My offers');
  jest.mocked(StopList).mockClear();

  replyWithOffers(FIRST_OFFER, { ...SECOND_OFFER, seatsLeft: 2 });
  await receiveFrame(device, buildBookingFrame());

  expect(
    jest.mocked(StopList).mock.calls.map(([{ stops }]) => stops.at(-1).name)
  ).toEqual(['Werkstor B']);
});
