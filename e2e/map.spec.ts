// The Map tab against the real server.
import { expect, test } from './support/index.ts';
import { captureResponse, getButton, pressButton } from './support/steps.ts';

const HAUPTPLATZ = '48.30590,14.28640';

async function openMap(page) {
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByTestId('station').first()).toBeVisible();
  return page.getByTestId('station-map');
}

test('without location permission the map centres on the city centre @acceptance', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), { location: 'denied' });

  const map = await openMap(page);

  await expect(map).toHaveAttribute('data-center', HAUPTPLATZ);
  await expect(page.getByTestId('station').first()).toContainText('Hauptplatz');
  await expect(page.getByText('Location is off')).toBeVisible();
});

test('a long-pressed point becomes the destination in Plan @acceptance', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  const map = await openMap(page);

  const {
    results: [{ name }],
  } = await captureResponse(page, 'GET', '/geocode/reverse', () =>
    map.click({ position: { x: 340, y: 130 }, delay: 800 })
  );
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await pressButton(page, 'Set as destination');

  await expect(getButton(page, `Destination: ${name}`)).toBeVisible();
  await expect(page.getByTestId('route-card').first()).toBeVisible();
});

test('a station marker opens that station’s departures', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await openMap(page);

  await pressButton(page, /^Mozartkreuzung, \d+ min walk$/);

  await expect(
    page.getByRole('heading', { name: 'Mozartkreuzung' })
  ).toBeVisible();
  await expect(page.getByTestId('departure').first()).toBeVisible();
});

for (const [label, kind] of [
  ['Parking', 'parking'],
  ['Taxi', 'taxi'],
]) {
  test(`the ${label} chip toggles its layer`, async ({
    createUser,
    openApp,
  }) => {
    const page = await openApp(await createUser());
    await openMap(page);
    const markers = page.getByTestId(new RegExp(`^map-marker-${kind}-`));

    await page.getByRole('checkbox', { name: label }).click();
    await expect(markers.first()).toBeAttached();

    await page.getByRole('checkbox', { name: label }).click();
    await expect(markers).toHaveCount(0);
  });
}
