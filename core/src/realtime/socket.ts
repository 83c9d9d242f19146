import { io, type Socket } from 'socket.io-client';

import { RequestError } from '../api/errors';
import type { ClientEventName, ClientEventPayloads, ClientEventResults } from '../api/events';
import type { ErrorBody } from '../api/generated';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

type Acknowledgement<Data> = { data: Data } | { error: ErrorBody };

export function createSocket(apiUrl: string, getToken: () => string | null): Socket {
  return io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (setAuth) => setAuth({ token: getToken() }),
  });
}

/**
 * Returns the acknowledged data, or throws a `RequestError`. After `timeout` or `network_error`
 * the server may still have handled the event.
 */
export async function emitEvent<Name extends ClientEventName>(
  socket: Socket,
  name: Name,
  payload: ClientEventPayloads[Name],
): Promise<ClientEventResults[Name]> {
  // A disconnected socket would buffer the event and send it out of order.
  if (!socket.connected) {
    throw new RequestError('network_error');
  }
  const acknowledgement = (await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => {
      throw new RequestError(socket.connected ? 'timeout' : 'network_error');
    })) as Acknowledgement<ClientEventResults[Name]>;
  if ('error' in acknowledgement) {
    throw new RequestError(acknowledgement.error.code, acknowledgement.error.params);
  }
  return acknowledgement.data;
}
