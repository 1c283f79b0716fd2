// The offer form: validation, failures, editing and weekly series.
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildErrorBody,
  fakeApi,
} from '../support/renderWithProviders';
import {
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
  openRidesTab,
  serveRides,
} from './rideActions';

async function openForm() {
  serveRides();
  fakeApi.onGet('/offers/defaults').reply(200, {
    origin: MEETING_POINT,
    destination: DESTINATION,
    departAt: toTimestamp('09:00'),
    seatsTotal: 3,
    flexMin: 0,
    maxDetourMin: 5,
    carText: 'Blue Octavia',
    note: '',
    companyOnly: false,
  });
  await openRidesTab('My offers');
  await pressButton('Offer a ride');
}

async function toggleSwitch(name: string, value: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime(0);
}

function setDeparture(clockTime: string) {
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'change',
    new Date(toTimestamp(clockTime))
  );
}

it.each([
  ['08:00', 0],
  ['08:01', 1],
])(
  'at 07:00, sends a departure at %s %i times',
  async (clockTime, expectedCount) => {
    await openForm();

    setDeparture(clockTime);
    await pressButton('Publish offer');

    expect(getSentBodies('/offers')).toHaveLength(expectedCount);
  }
);

it('refuses a note over 200 characters', async () => {
  await openForm();

  fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(201));
  await pressButton('Publish offer');

  expect(
    screen.getAllByText('Use at most 200 characters.')[0]
  ).toBeOnTheScreen();
  expect(getSentBodies('/offers')).toEqual([]);
});

it('stops the seat stepper at 4', async () => {
  await openForm();

  await pressButton('More seats');

  expect(screen.getByRole('button', { name: 'More seats' })).toBeDisabled();
});

it('shows a rejected destination at its field', async () => {
  await openForm();
  fakeApi
    .onPost('/offers')
    .reply(400, buildErrorBody('outside_service_area', 'destLat'));

  await pressButton('Publish offer');

  expect(
    screen.getByRole('button', { name: /^Destination/ })
  ).toHaveTextContent(/Outside service area/);
});

it('repeats a failed request with the same requestId', async () => {
  await openForm();
  fakeApi.onPost('/offers').reply(500);

  await pressButton('Publish offer');
  await pressButton('Publish offer');

  const [first, second] = getSentBodies('/offers');
  expect(first.requestId).toHaveLength(36);
  expect(second).toEqual(first);
});

it('asks before it discards typed text', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Note'), 'At the bakery');

  await pressButton('Back');

  expect(screen.getByTestId('confirm-button')).toBeOnTheScreen();
});

it('publishes a series with weekdays, return time and the holidays switch', async () => {
  await openForm();

  await toggleSwitch('Repeat every week', true);
  await pressButton('Friday', 'checkbox');
  await toggleSwitch('Also offer the way back', true);
  await toggleSwitch('Skip public holidays', false);
  await pressButton('Publish offer');

  expect(getSentBodies('/offer-series')).toMatchObject([
    {
      weekdays: [1, 2, 3, 4],
      departTime: '09:00',
      returnTime: '18:00',
      skipsHolidays: false,
      startsOn: '2026-10-13',
    },
  ]);
});

it.each([
  ['13:00', '22:00'],
  ['16:30', '07:30'],
  ['21:00', '06:00'],
])(
  'for a departure changed to %s, suggests the return at %s',
  async (departTime, returnTime) => {
    await openForm();

    setDeparture(departTime);
    await toggleSwitch('Repeat every week', true);
    await toggleSwitch('Also offer the way back', true);
    await pressButton('Publish offer');

    expect(getSentBodies('/offer-series')).toMatchObject([
      { departTime, returnTime },
    ]);
  }
);

it('edits an offer inside the last hour while its time is unchanged', async () => {
  serveRides({ offer: buildOwnOffer({}, { departAt: toTimestamp('07:30') }) });
  await openRide();
  await pressButton('Edit ride');

  fireEvent.changeText(screen.getByLabelText('Car'), 'Red Fiat');
  await pressButton('Save');

  expect(getSentBodies(`/offers/${OFFER_ID}`)).toMatchObject([
    { carText: 'Red Fiat', departAt: toTimestamp('07:30') },
  ]);
});
