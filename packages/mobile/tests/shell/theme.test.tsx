// The theme setting outside the app's own views.
import { renderApp } from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';

test('the chosen theme also applies to the system’s controls', async () => {
  const { setColorScheme } = await renderApp();
  await pressButton('Profile');
  await pressButton(/^Appearance/);

  await pressButton('Dark', 'radio');

  expect(setColorScheme.mock.calls).toEqual([['system'], ['dark']]);
});
