// The parts of the harness that the other specs rely on.
import {
  advanceClock,
  expect,
  getServerTime,
  setClock,
  signIn,
  test,
} from './support/index.ts';

const formatViennaTime = isoTime =>
  new Date(isoTime).toLocaleString('en-GB', {
    timeZone: 'Europe/Vienna',
    weekday: 'long',
    hour: '2-digit',
    minute: '2-digit',
  });

test('the server follows the clock forwards and backwards', async () => {
  await setClock('saturday', '09:30');
  expect(formatViennaTime(await getServerTime())).toBe('Saturday 09:30');

  await advanceClock(-24 * 60);
  expect(formatViennaTime(await getServerTime())).toBe('Friday 09:30');
});

test('two users open the app side by side', async ({ createUser, openApp }) => {
  const pages = [
    await openApp(await signIn('anna@stahl.example')),
    await openApp(await createUser({ domain: 'chemie.example' })),
  ];

  for (const page of pages) {
    await expect(page.getByRole('tab', { name: 'Plan' })).toBeVisible();
  }
});
