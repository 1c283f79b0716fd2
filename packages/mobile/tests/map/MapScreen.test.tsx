// The Map tab inside the whole app.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LINZ_POSITION } from '../../dev/adapters/fakeLocation';
import { CITY_CENTER } from '../../src/helpers/geo';
import { simulateAndroidBackButton } from '../support/androidBackButton';
import {
  advanceTime,
  buildErrorBody,
  fakeApi,
  getRequests,
  renderApp,
} from '../support/renderWithProviders';
import { replyWithStations, TAUBENMARKT } from '../support/stationFixtures';
import { openTab, pressElement } from '../support/userActions';

const POINT = { lat: 48.31, lon: 14.3 };
const REGION = {
  center: CITY_CENTER,
  zoom: 15,
  bounds: { south: 48.295, west: 14.281, north: 48.312, east: 14.299 },
};
const CAR_PARK = {
  id: '7d444840-9dc0-41d1-b245-5ffdce74fad2',
  kind: 'parking',
  name: 'Tiefgarage Promenade',
  lat: 48.298,
  lon: 14.283,
  isParkAndRide: false,
};

async function renderMap(options) {
  const deviceAdapters = await renderApp(options);
  await openTab('Map');
  return deviceAdapters;
}

async function fireMapEvent(eventName, value) {
  fireEvent(screen.getByTestId('station-map'), eventName, value);
  await advanceTime(0);
}

async function showParkingLayer() {
  await renderMap();
  await fireMapEvent('regionChange', REGION);
  await pressElement(screen.getByRole('checkbox', { name: 'Parking' }));
}

beforeEach(() => {
  replyWithStations();
  fakeApi.onGet('/pois').reply(200, { pois: [CAR_PARK] });
  fakeApi.onGet('/geocode/reverse').reply(200, {
    results: [
      {
        name: 'Untere Donaulände 7',
        address: '4020 Linz',
        kind: 'address',
        lat: 48.3102,
        lon: 14.3001,
        stopId: null,
      },
    ],
  });
});

test('nearby stations show their walking minutes', async () => {
  await renderMap();

  expect(screen.getByTestId('station')).toHaveTextContent(
    /Taubenmarkt.*430 m5 min/
  );
  expect(
    screen.getByTestId(`map-marker-stop-${TAUBENMARKT.id}`)
  ).toHaveTextContent('5 min');
});

test('a station marker opens its departures', async () => {
  await renderMap();

  await pressElement(screen.getByTestId(`map-marker-stop-${TAUBENMARKT.id}`));

  expect(screen.getByTestId('departure')).toBeVisible();
});

test('without permission the map shows the city centre and its stations', async () => {
  await renderMap({ locationPermission: 'denied' });

  expect(screen.getByTestId('station-map')).toHaveProp(
    'initialCenter',
    CITY_CENTER
  );
  expect(getRequests('/stops/nearby')[0].params.point).toBe(
    '48.305900,14.286400'
  );
  expect(screen.queryByTestId('map-marker-position')).toBeNull();
});

test('a denied permission leads to the system settings', async () => {
  const { linking } = await renderMap({ locationPermission: 'denied' });

  await pressElement(screen.getByText('Settings'));

  expect(linking.openAppSettings).toHaveBeenCalled();
});

test('granting the permission centres the map on the position', async () => {
  const { mapCamera } = await renderMap({ locationPermission: 'requestable' });

  await pressElement(screen.getByText('Turn on'));

  expect(mapCamera.centerOnPoint).toHaveBeenCalledWith(
    expect.objectContaining({ lat: LINZ_POSITION.lat }),
    15
  );
});

test.each([
  [20, 1],
  [80, 2],
])(
  'after moving %d m the stations have been requested %d times',
  async (distanceMeters, requestCount) => {
    const { location } = await renderMap();

    await act(async () =>
      location.setPosition({
        ...LINZ_POSITION,
        lat: LINZ_POSITION.lat + distanceMeters / 111_195,
      })
    );

    expect(getRequests('/stops/nearby')).toHaveLength(requestCount);
  }
);

test('the parking chip requests the car parks of the visible region', async () => {
  await showParkingLayer();

  expect(getRequests('/pois')[0].params).toEqual({
    kind: 'parking',
    bbox: '48.29,14.28,48.32,14.3',
  });
});

test('a second press on the parking chip hides its layer', async () => {
  await showParkingLayer();

  await pressElement(screen.getByRole('checkbox', { name: 'Parking' }));

  expect(screen.queryByLabelText('Car park Tiefgarage Promenade')).toBeNull();
});

test('"Set as destination" plans to the pressed point, not to its nearest address', async () => {
  await renderMap();
  await fireMapEvent('longPress', POINT);

  await pressElement(screen.getByText('Set as destination'));

  expect(getRequests('/routes').at(-1).params.to).toBe('48.310000,14.300000');
});

test('"Set as start" fills the start in Plan', async () => {
  await renderMap();
  await fireMapEvent('longPress', POINT);

  await pressElement(screen.getByText('Set as start'));

  expect(
    screen.getByLabelText(/^(From|Start).*Untere Donaulände 7/)
  ).toBeVisible();
});

test('a car park can be set as the destination under its own name', async () => {
  await showParkingLayer();
  await pressElement(screen.getByLabelText('Car park Tiefgarage Promenade'));

  await pressElement(screen.getByText('Set as destination'));

  expect(
    screen.getByLabelText('Destination: Tiefgarage Promenade')
  ).toBeVisible();
});

test('a point outside the service area offers no trip', async () => {
  fakeApi
    .onGet('/geocode/reverse')
    .reply(400, buildErrorBody('outside_service_area', 'point'));
  await renderMap();

  await fireMapEvent('longPress', POINT);

  expect(screen.getByText('Outside service area')).toBeOnTheScreen();
  expect(screen.queryByText('Set as destination')).toBeNull();
});

test('a point whose address fails to load shows its coordinates', async () => {
  fakeApi.onGet('/geocode/reverse').networkError();
  await renderMap();

  await fireMapEvent('longPress', POINT);

  expect(screen.getByText('48.3100, 14.3000')).toBeOnTheScreen();
});

test('Android’s back button closes the pin and stays on the map', async () => {
  const pressBack = simulateAndroidBackButton();
  await renderMap();
  await fireMapEvent('longPress', POINT);

  pressBack();

  expect(screen.queryByText('Set as start')).toBeNull();
  expect(screen.getByText('Stations near you')).toBeVisible();
});

test('an earlier position is not shown once the device has none', async () => {
  const { location } = await renderMap();
  await openTab('Plan');
  jest.spyOn(location, 'watchPosition').mockReturnValue(() => undefined);
  jest.spyOn(location, 'getCurrentPosition').mockRejectedValue(new Error());

  await openTab('Map');

  expect(screen.queryByTestId('map-marker-position')).toBeNull();
});

test('a closed search does not return when the Plan tab is pressed again', async () => {
  await renderMap();
  await fireMapEvent('longPress', POINT);
  await pressElement(screen.getByText('Set as destination'));
  await pressElement(screen.getByLabelText('Close search'));

  await openTab('Map');
  await openTab('Plan');

  expect(screen.getByText('Where to?')).toBeVisible();
});
