// The timeline and live refresh of Route detail.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, fakeApi } from '../support/renderWithProviders';
import {
  buildLeg,
  buildRoute,
  buildTransitLeg,
  RIDE_LEG,
  toTimestamp,
} from '../support/routeFixtures';
import { pressButton } from '../support/userActions';
import { DIRECT_ROUTE, openRouteDetail, TRANSFER_ROUTE } from './planActions';

function getTimeline() {
  return within(screen.getByTestId('route-timeline'));
}

describe('timeline', () => {
  it('warns of a transfer of 3 min or less', async () => {
    await openRouteDetail(TRANSFER_ROUTE);

    expect(getTimeline().getByText('Only 2 min to change')).toBeOnTheScreen();
  });

  it('shows the intermediate stops on request', async () => {
    const intermediateStops = [
      { name: 'Linz/Donau Taubenmarkt', time: toTimestamp('07:25') },
    ];
    await openRouteDetail(
      buildRoute([
        buildTransitLeg('1', '07:14', '07:28', {
          transit: { intermediateStops },
        }),
      ])
    );
    expect(screen.queryByText('Taubenmarkt')).not.toBeOnTheScreen();

    await pressButton('2 stops · 14 min');

    expect(screen.getByText('Taubenmarkt')).toBeOnTheScreen();
  });

  it('shows the alerts and the boarding restriction of a leg', async () => {
    const leg = buildTransitLeg('1', '07:14', '07:28', {
      alerts: [{ title: 'Track works', text: 'Trams skip Hauptplatz.' }],
      transit: { isByArrangement: true },
    });

    await openRouteDetail(buildRoute([leg]));

    expect(getTimeline().getByText('Trams skip Hauptplatz.')).toBeOnTheScreen();
    expect(
      getTimeline().getByText('By arrangement with the operator')
    ).toBeOnTheScreen();
  });

  it('shows the time to park of a combined trip', async () => {
    const carLeg = buildLeg('car', '07:00', '07:12', {
      parkingMin: 4,
      toName: 'P+R Enns',
    });

    await openRouteDetail(
      buildRoute([carLeg, buildTransitLeg('S1', '07:14', '07:28')])
    );

    expect(getTimeline().getByText('P+R Enns')).toBeOnTheScreen();
    expect(getTimeline().getByText('Includes 4 min to park')).toBeOnTheScreen();
  });

  it('closes booking at the deadline of a ride', async () => {
    await openRouteDetail(buildRoute([RIDE_LEG]));

    jest.setSystemTime(new Date(toTimestamp('07:30')));
    await advanceTime(10_000);

    expect(
      screen.getByRole('button', { name: 'Booking closed' })
    ).toBeDisabled();
  });
});

describe('live refresh', () => {
  it('shows a delay that arises while the screen is open', async () => {
    const delayedLeg = buildTransitLeg('2', '07:24', '08:04', {
      delaySec: 240,
      transit: { scheduledStart: toTimestamp('07:20') },
    });
    await openRouteDetail(DIRECT_ROUTE);
    fakeApi.onPost('/routes/refresh').reply(200, {
      route: buildRoute([delayedLeg]),
      connectionStatus: 'feasible',
      alternative: null,
    });

    await advanceTime(31_000);

    expect(getTimeline().getByText('delayed +4 min')).toBeOnTheScreen();
    expect(getTimeline().getByText('07:24')).toBeOnTheScreen();
    expect(getTimeline().getByText('07:20')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
  });

  it('opens the alternative of a broken connection with one tap', async () => {
    fakeApi
      .onPost('/routes/refresh', { refreshToken: TRANSFER_ROUTE.refreshToken })
      .reply(200, {
        route: TRANSFER_ROUTE,
        connectionStatus: 'transferMissed',
        alternative: DIRECT_ROUTE,
      });
    await openRouteDetail(TRANSFER_ROUTE);
    expect(
      await screen.findByText('This connection no longer works')
    ).toBeOnTheScreen();

    fireEvent.press(screen.getByTestId('alternative-route'));
    await advanceTime(0);

    expect(getTimeline().getByLabelText('Tram 2')).toBeOnTheScreen();
    expect(
      screen.queryByText('This connection no longer works')
    ).not.toBeOnTheScreen();
  });
});
