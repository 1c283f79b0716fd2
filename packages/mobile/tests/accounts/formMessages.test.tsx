// A form's messages after a change of language.
import { screen } from '@testing-library/react-native';
import { Button } from '../../src/components/common';
import { TicketForm } from '../../src/components/support/TicketForm';
import { useTicketForm } from '../../src/hooks/account/useTicketForm';
import { useSettings } from '../../src/hooks/common/useSettings';
import { renderWithProviders } from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';

function FormWithLanguageButton() {
  const { updateSettings } = useSettings();
  const form = useTicketForm(jest.fn());
  return (
    <>
      <TicketForm form={form} />
      <Button label="Send" onPress={form.sendTicket} />
      <Button
        label="Deutsch"
        onPress={() => updateSettings({ language: 'de' })}
      />
    </>
  );
}

test('translates a validation message that is already shown', async () => {
  await renderWithProviders(<FormWithLanguageButton />);
  await pressButton('Send');

  await pressButton('Deutsch');

  expect(screen.getByRole('alert')).toHaveTextContent(/mindestens 10 Zeichen/);
});
