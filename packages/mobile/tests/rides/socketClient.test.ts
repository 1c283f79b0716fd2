// The socket client's readiness, backoff and handling of bad frames.
import { createSocketClient } from '../../src/services/socketClient';
import { createFakeSocketServer } from '../support/fakeSocketServer';
import { buildMessage, buildMessageFrame } from '../support/rideFixtures';

const CHAT_FRAME = {
  channel: 'booking:1',
  event: 'chat.send',
  data: { text: 'Hi' },
} as const;

beforeEach(() => jest.useFakeTimers({ now: 0 }));

async function connectClient({ isAvailable = true } = {}) {
  const server = Object.assign(createFakeSocketServer(), { isAvailable });
  const client = createSocketClient(server.openSocket);
  const onSessionEnded = jest.fn();
  client.connect({ url: 'ws://api.test/ws', onSessionEnded });
  await jest.advanceTimersByTimeAsync(0);
  const listAttemptSeconds = () =>
    server.connectionAttempts.map(({ at }) => at / 1000);
  return { server, client, onSessionEnded, listAttemptSeconds };
}

it('retries after 1, 2, 4, 8 and 16 s, then every 30 s', async () => {
  const { listAttemptSeconds } = await connectClient({ isAvailable: false });

  await jest.advanceTimersByTimeAsync(100_000);

  expect(listAttemptSeconds()).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('restarts the backoff at 1 s after a successful connection', async () => {
  const { server, listAttemptSeconds } = await connectClient({
    isAvailable: false,
  });
  await jest.advanceTimersByTimeAsync(3000);
  server.isAvailable = true;
  await jest.advanceTimersByTimeAsync(7000);

  server.closeConnections();
  await jest.advanceTimersByTimeAsync(1000);

  expect(listAttemptSeconds()).toEqual([0, 1, 3, 7, 11]);
});

it('sends nothing between a disconnect and the next heartbeat', async () => {
  const { server, client } = await connectClient();
  server.sendsHeartbeats = false;
  server.closeConnections();
  await jest.advanceTimersByTimeAsync(1000);

  expect(client.sendFrame(CHAT_FRAME)).toBe(false);
  expect(server.receivedFrames).toEqual([]);
});

it('keeps an idle connection while heartbeats arrive', async () => {
  const { listAttemptSeconds } = await connectClient();

  await jest.advanceTimersByTimeAsync(300_000);

  expect(listAttemptSeconds()).toEqual([0]);
});

it('replaces a connection whose heartbeats stop', async () => {
  const { server, listAttemptSeconds } = await connectClient();
  server.sendsHeartbeats = false;

  await jest.advanceTimersByTimeAsync(50_000);

  expect(listAttemptSeconds()).toEqual([0, 46]);
  expect(server.getConnectionCount()).toBe(1);
});

it('ends the session without a retry on close code 4401', async () => {
  const { server, onSessionEnded, listAttemptSeconds } = await connectClient();

  server.closeConnections(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(listAttemptSeconds()).toEqual([0]);
});

it('makes no attempt after disconnect', async () => {
  const { client, listAttemptSeconds } = await connectClient({
    isAvailable: false,
  });

  client.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listAttemptSeconds()).toEqual([0]);
});

it('skips malformed and unknown frames and delivers the next valid one', async () => {
  const { server, client } = await connectClient();
  const listener = jest.fn();
  client.subscribeToFrames(listener);
  const validFrame = buildMessageFrame(buildMessage(1, 'Hi'));

  server.sendText('{');
  server.sendText('null');
  server.sendText(JSON.stringify({ ...validFrame, event: 'chat.typing' }));
  server.sendText(JSON.stringify({ ...validFrame, data: {} }));
  server.sendText(JSON.stringify(validFrame));

  expect(listener.mock.calls).toEqual([[validFrame]]);
});
