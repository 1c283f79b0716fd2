// An in-process WebSocket server that replays scripted events and records the app's frames.
import type { OpenSocket, SocketHandlers } from '../../src/adapters/socket';

export interface Frame {
  channel: string;
  event: string;
  data: Record<string, unknown>;
}

const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_ABNORMAL = 1006;

export function createFakeSocketServer() {
  const connections = new Map<SocketHandlers, () => void>();

  function sendText(text: string): void {
    connections.forEach((_releaseConnection, handlers) =>
      handlers.onMessage(text)
    );
  }

  const openSocket: OpenSocket = (url, handlers) => {
    server.connectionAttempts.push({ url, at: Date.now() });
    const sendHeartbeat = (): void => {
      if (server.sendsHeartbeats) {
        const data = { serverTime: new Date().toISOString() };
        handlers.onMessage(
          JSON.stringify({ channel: 'system', event: 'heartbeat', data })
        );
      }
    };
    const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    const releaseConnection = (): void => {
      clearInterval(heartbeatTimer);
      connections.delete(handlers);
    };
    connections.set(handlers, releaseConnection);
    void Promise.resolve().then(() => {
      if (!connections.has(handlers)) {
        return;
      }
      if (server.isAvailable) {
        sendHeartbeat();
      } else {
        server.closeConnections();
      }
    });
    return {
      send: text => server.receivedFrames.push(JSON.parse(text) as Frame),
      close: releaseConnection,
    };
  };

  const server = {
    openSocket,
    /** False refuses new connections. */
    isAvailable: true,
    /** False simulates a connection that died without a close frame. */
    sendsHeartbeats: true,
    connectionAttempts: [] as { url: string; at: number }[],
    receivedFrames: [] as Frame[],
    getConnectionCount: () => connections.size,
    sendText,
    /** Sends each frame `afterMs` from now, on Jest's fake timers. */
    replayScript(script: (Frame & { afterMs?: number })[]): void {
      script.forEach(({ afterMs = 0, ...frame }) =>
        setTimeout(() => sendText(JSON.stringify(frame)), afterMs)
      );
    },
    closeConnections(code = CLOSE_ABNORMAL): void {
      [...connections].forEach(([handlers, releaseConnection]) => {
        releaseConnection();
        handlers.onClose(code);
      });
    },
  };
  return server;
}
