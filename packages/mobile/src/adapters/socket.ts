// The interface to a text WebSocket, and its implementation on the global `WebSocket`.
export interface SocketHandlers {
  onMessage(text: string): void;
  /** Also reports a failed connection attempt, but not `SocketConnection.close`. */
  onClose(code: number | undefined): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (
  url: string,
  handlers: SocketHandlers
) => SocketConnection;

export const openWebSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onmessage = ({ data }) => handlers.onMessage(String(data));
  socket.onclose = ({ code }) => handlers.onClose(code);
  return {
    send: text => socket.send(text),
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
