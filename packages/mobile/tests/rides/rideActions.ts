// A fake ride API and the steps that the ride tests share.
import { act, fireEvent, screen } from '@testing-library/react-native';
import type {
  ChatMessage,
  DriverLocation,
  OfferDetail,
  RideMatch,
} from '../../src/services/generated';
import type { Frame } from '../support/fakeSocketServer';
import {
  advanceTime,
  fakeApi,
  getRequests,
  renderApp,
} from '../support/renderWithProviders';
import { BOOKING_ID, OFFER_ID } from '../support/rideFixtures';
import { toTimestamp } from '../support/routeFixtures';
import { pressButton } from '../support/userActions';

export type Device = Awaited<ReturnType<typeof renderApp>>;
type DeviceOptions = Parameters<typeof renderApp>[0];

interface RideServer {
  offer?: OfferDetail;
  matches: RideMatch[];
  messages: ChatMessage[];
  location: DriverLocation | null;
}

/** Serves the returned object, which a test may change between requests. */
export function serveRides(initialState: Partial<RideServer> = {}): RideServer {
  const server: RideServer = {
    matches: [],
    messages: [],
    location: null,
    ...initialState,
  };
  const listBookings = () =>
    server.offer?.bookings.map(booking => ({
      ...booking,
      offer: server.offer,
    })) ?? [];
  const serveJson = (
    path: string,
    getBody: (params: Record<string, string>) => unknown
  ) => fakeApi.onGet(path).reply(({ params }) => [200, getBody(params)]);

  serveJson('/rides/summary', () => ({
    unreadCount: listBookings()[0]?.chatThread.unreadCount ?? 0,
    openRequestCount: 0,
    nextBooking: null,
    nextCommute: {
      direction: 'toWork',
      toWorkAt: toTimestamp('09:00'),
      toHomeAt: toTimestamp('16:30'),
    },
  }));
  serveJson('/offers/matches', () => ({ matches: server.matches }));
  serveJson('/offers', () => ({
    results: server.offer?.availability === 'own' ? [server.offer] : [],
  }));
  serveJson(`/offers/${OFFER_ID}`, () => server.offer);
  serveJson('/bookings', ({ role }) => ({
    results: listBookings().filter(booking => booking.role === role),
  }));
  serveJson(`/bookings/${BOOKING_ID}`, () => listBookings()[0]);
  serveJson(`/bookings/${BOOKING_ID}/messages`, () => ({
    results: server.messages,
  }));
  serveJson(`/bookings/${BOOKING_ID}/location`, () => ({
    location: server.location,
  }));
  fakeApi.onPost(`/bookings/${BOOKING_ID}/messages/read`).reply(204);
  return server;
}

export async function openRidesTab(section: string, options?: DeviceOptions) {
  const device = await renderApp(options);
  fireEvent.press(screen.getByTestId('tab-Rides'));
  await pressButton(section, 'tab');
  return device;
}

export async function pressNotification(
  device: Device,
  data: Record<string, string>,
  actionId: string | null = null
) {
  act(() => device.pressNotification({ notificationId: '', actionId, data }));
  await advanceTime(0);
}

async function openScreen(
  name: string,
  params: object,
  options?: DeviceOptions
) {
  const device = await renderApp(options);
  await pressNotification(device, { target: JSON.stringify({ name, params }) });
  return device;
}

export function openRide(params: object = {}, options?: DeviceOptions) {
  return openScreen('RideDetail', { offerId: OFFER_ID, ...params }, options);
}

export function openChat() {
  return openScreen('Chat', { bookingId: BOOKING_ID });
}

export async function receiveFrame(device: Device, frame: Frame) {
  device.socketServer.replayScript([frame]);
  await advanceTime(0);
}

export async function setConnected(device: Device, isConnected: boolean) {
  act(() => device.setConnected(isConnected));
  await advanceTime(0);
}

/** Returns the JSON bodies of the writes to `path`. */
export function getSentBodies(path: string) {
  return getRequests(path)
    .filter(({ method }) => method !== 'get')
    .map(({ data }) => (data ? JSON.parse(data) : null));
}
