// What a user does on any screen. Each action waits for its immediate effects.
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderWithProviders';

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp, role = 'button') {
  await pressElement(await screen.findByRole(role, { name }));
}

export function openTab(name: string) {
  return pressElement(screen.getByTestId(`tab-${name}`));
}
