// Support: validation, retries, screenshots and the ticket list.
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { SupportTicket } from '../../src/services/generated';
import { fakeApi, NOW, renderApp } from '../support/renderWithProviders';
import { pressButton } from '../support/userActions';
import { TEST_USER } from '../support/userFixtures';
import { confirmDialog, enterText } from './actions';

const NOTICE = 'Reply by e-mail by next business day';
const TICKET: SupportTicket = {
  id: '77777777-7777-4777-8777-777777777777',
  userId: TEST_USER.id,
  reference: '77777777',
  category: 'question',
  text: 'The platform is wrong.',
  attachmentUri: null,
  state: 'open',
  createdAt: NOW,
  isOutsideSupportHours: false,
  replyDueDate: '2026-10-13',
};

beforeEach(() => {
  fakeApi.onGet('/support/hours').reply(200, {
    isOpen: true,
    opensAt: '07:00',
    closesAt: '18:00',
    email: 'support@pendlo.example',
    phone: '+43 732 000000',
  });
  fakeApi.onGet('/support').reply(200, { results: [TICKET] });
  fakeApi.onPost('/support').reply(201, TICKET);
});

async function openSupport(text?: string) {
  const adapters = await renderApp();
  await pressButton('Profile');
  await pressButton('Support');
  if (text) {
    await enterText('Your message', text);
  }
  return adapters;
}

async function openTicketList() {
  await openSupport();
  fireEvent.press(screen.getByRole('tab', { name: 'My requests' }));
}

function getSentValues(name: string) {
  return fakeApi.history.post.map(({ data }) => data.get(name));
}

test('sends the chosen category and shows the ticket', async () => {
  await openSupport(TICKET.text);
  fireEvent.press(screen.getByRole('radio', { name: 'Problem' }));

  await pressButton('Send message');

  expect(await screen.findByTestId('ticket')).toHaveTextContent(/Open/);
  expect(getSentValues('category')).toEqual(['problem']);
});

test.each([
  ['9 characters', '123456789 ', /at least 10/],
  ['5 emoji', '🚋'.repeat(5), /at least 10/],
  ['2001 characters', 'a'.repeat(2001), /at most 2000/],
])('refuses %s', async (_name, text, expectedError) => {
  await openSupport(text);

  await pressButton('Send message');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(fakeApi.history.post).toEqual([]);
});

test('a failed request keeps the text, and the retry repeats its idempotency key', async () => {
  fakeApi.onPost('/support').networkError();
  await openSupport(TICKET.text);
  await pressButton('Send message');

  await pressButton('Retry');

  const [firstKey, secondKey] = getSentValues('idempotencyKey');
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue(TICKET.text);
});

test('text that was edited after a failure gets a new idempotency key', async () => {
  fakeApi.onPost('/support').networkError();
  await openSupport(TICKET.text);
  await pressButton('Send message');
  await enterText('Your message', `${TICKET.text} At Taubenmarkt.`);

  await pressButton('Retry');

  expect(new Set(getSentValues('idempotencyKey')).size).toBe(2);
});

test('the same text sent twice on purpose makes two tickets', async () => {
  await openSupport(TICKET.text);
  await pressButton('Send message');
  fireEvent.press(screen.getByRole('tab', { name: 'New message' }));
  await enterText('Your message', TICKET.text);

  await pressButton('Send message');

  expect(new Set(getSentValues('idempotencyKey')).size).toBe(2);
});

test('refuses a screenshot over 10 MB before uploading it', async () => {
  const { imagePicker } = await openSupport();
  imagePicker.pickImage.mockResolvedValue({
    uri: 'file:///large.png',
    sizeBytes: 10 * 1024 * 1024 + 1,
  });

  await pressButton('Add a screenshot');

  expect(screen.getByRole('alert')).toHaveTextContent(/larger than 10 MB/);
});

test('asks before discarding typed text', async () => {
  await openSupport(TICKET.text);

  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await confirmDialog();

  expect(screen.queryByLabelText('Your message')).toBeNull();
});

test('calls the support number', async () => {
  const { linking } = await openSupport();

  await pressButton('Call');

  expect(linking.openUrl).toHaveBeenCalledWith('tel:+43732000000');
});

test.each([
  ['open', true, 1],
  ['open', false, 0],
  ['answered', true, 0],
])(
  'state %s with isOutsideSupportHours %s has %i notices',
  async (state, isOutsideSupportHours, expectedCount) => {
    fakeApi
      .onGet('/support')
      .reply(200, { results: [{ ...TICKET, state, isOutsideSupportHours }] });

    await openTicketList();

    await screen.findByTestId('ticket');
    expect(screen.queryAllByText(NOTICE)).toHaveLength(expectedCount);
  }
);

test('loads older tickets with the cursor of the next page', async () => {
  const olderTicket = {
    ...TICKET,
    id: TEST_USER.id,
    text: 'An older request.',
  };
  fakeApi
    .onGet('/support')
    .reply(({ params }) => [
      200,
      params.cursor === 'a='
        ? { results: [olderTicket] }
        : { results: [TICKET], next: 'http://api.test/support?cursor=a%3D' },
    ]);
  await openTicketList();

  await pressButton('Show older requests');

  expect(await screen.findByText(olderTicket.text)).toBeOnTheScreen();
});

test('the empty list leads to the form', async () => {
  fakeApi.onGet('/support').reply(200, { results: [] });
  await openTicketList();

  await pressButton('Write to us');

  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

test('pulling the list shows that a ticket has been answered', async () => {
  await openTicketList();
  await screen.findByTestId('ticket');
  fakeApi
    .onGet('/support')
    .reply(200, { results: [{ ...TICKET, state: 'answered' }] });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Answered')).toBeVisible();
});
