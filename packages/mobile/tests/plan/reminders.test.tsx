// "Remind me to leave", and what becomes of a reminder when its trip changes.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fakeApi } from '../support/renderWithProviders';
import { buildBookedOffer, buildBookingFrame } from '../support/rideFixtures';
import {
  buildLeg,
  buildRoute,
  buildTransitLeg,
  RIDE_LEG,
  toTimestamp,
} from '../support/routeFixtures';
import { pressButton } from '../support/userActions';
import { DIRECT_ROUTE, openRouteDetail, replyWithRoutes } from './planActions';

const BROKEN_NOTIFICATION = expect.objectContaining({
  title: 'This connection no longer works',
});

async function setReminder(route) {
  const deviceAdapters = await openRouteDetail(route);
  await pressButton('Remind me to leave');
  await pressButton('Back');
  const [{ id }] = deviceAdapters.notifications.schedule.mock.lastCall;
  return { ...deviceAdapters, notificationId: id };
}

function replyWithStatus(connectionStatus) {
  fakeApi
    .onPost('/routes/refresh')
    .reply(200, { route: DIRECT_ROUTE, connectionStatus, alternative: null });
}

/** Refreshes DIRECT_ROUTE, which is scheduled from 07:20 to 08:00. */
function replyWithPrediction(start, end, delaySec) {
  const route = buildRoute([buildTransitLeg('2', start, end, { delaySec })], {
    id: DIRECT_ROUTE.id,
  });
  fakeApi
    .onPost('/routes/refresh')
    .reply(200, { route, connectionStatus: 'feasible', alternative: null });
}

function replyWithRide(booking = {}, departure = '08:30') {
  fakeApi
    .onGet(`/offers/${RIDE_LEG.rideOfferId}`)
    .reply(
      200,
      buildBookedOffer(booking, { departAt: toTimestamp(departure) })
    );
}

describe('reminder', () => {
  it('is scheduled 5 min before departure', async () => {
    const { notifications } = await openRouteDetail(DIRECT_ROUTE);

    await pressButton('Remind me to leave');

    expect(notifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({
        body: 'Leave at 07:20 to reach Work at 08:00.',
      }),
      new Date(toTimestamp('07:15'))
    );
  });

  it('opens its route when pressed', async () => {
    const { notifications, pressNotification } =
      await openRouteDetail(DIRECT_ROUTE);
    await pressButton('Remind me to leave');
    await pressButton('Back');
    const { id, data } = notifications.schedule.mock.calls[0][0];

    act(() => pressNotification({ notificationId: id, actionId: null, data }));

    expect(await screen.findByTestId('route-timeline')).toBeOnTheScreen();
  });

  it('ignores a predicted delay', async () => {
    const delayedLeg = buildTransitLeg('2', '07:24', '08:04', {
      delaySec: 240,
    });
    await openRouteDetail(buildRoute([delayedLeg]));

    await pressButton('Remind me to leave');

    expect(screen.getByText('Reminder set for 07:15')).toBeOnTheScreen();
  });

  it('is cancelled by a second tap', async () => {
    const { notifications } = await openRouteDetail(DIRECT_ROUTE);
    await pressButton('Remind me to leave');

    await pressButton('Reminder set for 07:15');

    expect(notifications.cancel).toHaveBeenCalledWith(
      notifications.schedule.mock.calls[0][0].id
    );
  });

  it('explains a missing notification permission', async () => {
    const { notifications } = await openRouteDetail(DIRECT_ROUTE);
    notifications.requestPermission.mockResolvedValue(false);

    await pressButton('Remind me to leave');

    expect(screen.getByText(/Allow notifications/)).toBeOnTheScreen();
    expect(notifications.schedule).not.toHaveBeenCalled();
  });

  it('is not offered when departure is less than 5 min away', async () => {
    await openRouteDetail(buildRoute([buildTransitLeg('1', '07:04', '07:28')]));

    expect(screen.queryByText('Remind me to leave')).not.toBeOnTheScreen();
  });

  it('offers the setting for exact alarms when it could come late', async () => {
    const { notifications } = await openRouteDetail(DIRECT_ROUTE);
    notifications.canScheduleExactly.mockResolvedValue(false);
    await pressButton('Remind me to leave');

    await pressButton('Open settings');

    expect(notifications.openExactAlarmSettings).toHaveBeenCalled();
  });

  it('does not apply to the same bike route at another time', async () => {
    await setReminder(buildRoute([buildLeg('bike', '07:30', '08:00')]));
    replyWithRoutes(buildRoute([buildLeg('bike', '08:30', '09:00')]));
    await advanceTime(31_000);

    fireEvent.press(screen.getByTestId('route-card'));

    expect(await screen.findByText('Remind me to leave')).toBeOnTheScreen();
  });
});

describe('reminder of a transit trip', () => {
  it('reports a later delay, and keeps its time', async () => {
    const { notifications } = await setReminder(DIRECT_ROUTE);

    replyWithPrediction('07:26', '08:06', 360);
    await advanceTime(61_000);

    expect(notifications.schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({
        body: expect.stringMatching(
          /^At 07:01 your connection was 6 min late\. Leave at 07:20/
        ),
      }),
      new Date(toTimestamp('07:15'))
    );
  });

  it('is scheduled earlier when the vehicle runs early', async () => {
    const { notifications } = await setReminder(DIRECT_ROUTE);

    replyWithPrediction('07:18', '07:58', -120);
    await advanceTime(61_000);

    expect(notifications.schedule).toHaveBeenLastCalledWith(
      expect.objectContaining({
        body: 'Leave at 07:18 to reach Work at 07:58.',
      }),
      new Date(toTimestamp('07:13'))
    );
  });

  it('is not scheduled again after it has fired', async () => {
    replyWithPrediction('07:20', '08:00', 0);
    const { notifications } = await setReminder(DIRECT_ROUTE);
    await advanceTime(15 * 60_000);
    notifications.schedule.mockClear();

    replyWithPrediction('07:26', '08:06', 360);
    await advanceTime(61_000);

    expect(notifications.schedule).not.toHaveBeenCalled();
  });

  it('is replaced by one warning when the trip is cancelled', async () => {
    const { notifications, notificationId } = await setReminder(DIRECT_ROUTE);
    replyWithStatus('tripCancelled');

    await advanceTime(180_000);

    expect(notifications.cancel).toHaveBeenCalledWith(notificationId);
    expect(notifications.display.mock.calls).toEqual([[BROKEN_NOTIFICATION]]);
  });

  it('is scheduled again when the connection works again', async () => {
    const { notifications } = await setReminder(DIRECT_ROUTE);
    replyWithStatus('transferMissed');
    await advanceTime(61_000);
    notifications.schedule.mockClear();
    replyWithStatus('feasible');

    await advanceTime(61_000);

    expect(notifications.schedule).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Leave in 5 min' }),
      new Date(toTimestamp('07:15'))
    );
  });
});

describe('reminder of a ride', () => {
  beforeEach(() => replyWithRide());

  it('stays while the ride is unchanged', async () => {
    const { notifications } = await setReminder(buildRoute([RIDE_LEG]));

    await advanceTime(61_000);

    expect(notifications.cancel).not.toHaveBeenCalled();
  });

  it('is cancelled with the booking', async () => {
    const { notifications, notificationId, socketServer } = await setReminder(
      buildRoute([RIDE_LEG])
    );
    const booking = { state: 'cancelled', endReason: 'cancelledByDriver' };
    replyWithRide(booking);

    socketServer.replayScript([
      buildBookingFrame({ ...booking, change: 'cancelled' }),
    ]);
    await advanceTime(100);

    expect(notifications.cancel).toHaveBeenCalledWith(notificationId);
  });

  it('is replaced by a warning when the driver changes the time', async () => {
    const { notifications } = await setReminder(buildRoute([RIDE_LEG]));
    replyWithRide({}, '08:10');

    await advanceTime(61_000);

    expect(notifications.display).toHaveBeenCalledWith(BROKEN_NOTIFICATION);
  });
});
