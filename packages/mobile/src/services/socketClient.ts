// The app's one WebSocket: readiness, liveness and reconnection with exponential backoff.
import type { OpenSocket, SocketConnection } from '../adapters/socket';
import { createEmitter } from '../adapters/subscription';
import { SECOND_MS } from '../helpers/time';
import {
  parseServerFrame,
  type ClientFrame,
  type ServerFrame,
} from './socketFrames';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
// The server sends a heartbeat every 30 s. A network change can end a connection without a close frame.
const HEARTBEAT_TIMEOUT_MS = 45 * SECOND_MS;
const CLOSE_SESSION_ENDED = 4401;

interface SocketSession {
  url: string;
  onSessionEnded(): void;
}

export type SocketClient = ReturnType<typeof createSocketClient>;

export function createSocketClient(openSocket: OpenSocket) {
  const frames = createEmitter<ServerFrame>();
  const readinessChanges = createEmitter<boolean>();
  let session: SocketSession | null = null;
  let connection: SocketConnection | null = null;
  let isReady = false;
  let failureCount = 0;
  /** With a connection, its timeout; without one, the next attempt. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function setReady(nextIsReady: boolean): void {
    if (isReady !== nextIsReady) {
      isReady = nextIsReady;
      readinessChanges.emit(isReady);
    }
  }

  function closeConnection(): void {
    clearTimeout(timer);
    connection?.close();
    connection = null;
    setReady(false);
  }

  function scheduleRetry(): void {
    closeConnection();
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount;
    failureCount += 1;
    restartTimer(openConnection, Math.min(delayMs, MAX_RETRY_DELAY_MS));
  }

  function handleMessage(text: string): void {
    const frame = parseServerFrame(text);
    if (frame?.event === 'heartbeat') {
      failureCount = 0;
      restartTimer(scheduleRetry, HEARTBEAT_TIMEOUT_MS);
      setReady(true);
    } else if (frame) {
      frames.emit(frame);
    }
  }

  function handleClose(code: number | undefined): void {
    if (code === CLOSE_SESSION_ENDED) {
      const endedSession = session;
      disconnect();
      endedSession?.onSessionEnded();
    } else {
      scheduleRetry();
    }
  }

  function openConnection(): void {
    if (session && !connection) {
      restartTimer(scheduleRetry, CONNECT_TIMEOUT_MS);
      connection = openSocket(session.url, {
        onMessage: handleMessage,
        onClose: handleClose,
      });
    }
  }

  function disconnect(): void {
    session = null;
    failureCount = 0;
    closeConnection();
  }

  return {
    connect(nextSession: SocketSession): void {
      disconnect();
      session = nextSession;
      openConnection();
    },
    disconnect,
    /** Skips the rest of a backoff delay. */
    retryNow: openConnection,
    /** Returns false, and drops `frame`, while the socket is not ready. */
    sendFrame(frame: ClientFrame): boolean {
      if (isReady) {
        connection?.send(JSON.stringify(frame));
      }
      return isReady;
    },
    isReady: () => isReady,
    subscribeToFrames: frames.subscribe,
    subscribeToReadiness: readinessChanges.subscribe,
  };
}
