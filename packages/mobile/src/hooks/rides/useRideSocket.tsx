// Provides the socket client, and keeps it connected while a user is signed in.
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useDeviceAdapters } from '../../adapters';
import { ridesApi, SOCKET_TAGS } from '../../services/ridesApi';
import {
  createSocketClient,
  type SocketClient,
} from '../../services/socketClient';
import type { ServerFrame } from '../../services/socketFrames';
import { applyServerFrame } from '../../store/applyServerFrame';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';
import { useIsInForeground } from '../common/useConnection';

const SocketContext = createContext<SocketClient | null>(null);

export function RideSocketProvider({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const { openSocket } = useDeviceAdapters();
  const [socket] = useState(() => createSocketClient(openSocket));
  const token = useAppSelector(state => state.session.token);
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const isInForeground = useIsInForeground();

  useEffect(
    () => socket.subscribeToFrames(frame => dispatch(applyServerFrame(frame))),
    [socket, dispatch]
  );

  // Delivery is at most once, so each new connection reloads what it may have missed.
  useEffect(
    () =>
      socket.subscribeToReadiness(isReady => {
        if (isReady) {
          dispatch(ridesApi.util.invalidateTags([...SOCKET_TAGS]));
        }
      }),
    [socket, dispatch]
  );

  useEffect(() => {
    if (token === null || !hasNetwork) {
      return;
    }
    const apiUrl = dispatch((_dispatch, _getState, extra) => extra.apiUrl);
    socket.connect({
      url: `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`,
      onSessionEnded: () => dispatch(signedOut('sessionEnded')),
    });
    return socket.disconnect;
  }, [socket, token, hasNetwork, dispatch]);

  useEffect(() => {
    if (isInForeground) {
      socket.retryNow();
    }
  }, [socket, isInForeground]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useRideSocket(): SocketClient {
  const socket = use(SocketContext);
  if (!socket) {
    throw new Error('useRideSocket requires a RideSocketProvider.');
  }
  return socket;
}

export function useIsSocketReady(): boolean {
  const { subscribeToReadiness, isReady } = useRideSocket();
  return useSyncExternalStore(subscribeToReadiness, isReady);
}

export function useServerFrames(listener: (frame: ServerFrame) => void): void {
  const socket = useRideSocket();
  const handleFrame = useEffectEvent(listener);
  useEffect(
    () => socket.subscribeToFrames(frame => handleFrame(frame)),
    [socket]
  );
}
