import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

export type NetworkMode = 'online' | 'offline' | 'responses-dropped';

export interface NetworkProxy {
  url: string;
  /** `responses-dropped` keeps the open connections; the other modes close them. */
  setMode: (mode: NetworkMode) => void;
  close: () => void;
}

/** Starts a TCP proxy to a server on loopback, through which a test controls the network. */
export async function startProxy(serverUrl: string): Promise<NetworkProxy> {
  const sockets = new Set<Socket>();
  let currentMode: NetworkMode = 'online';

  const server = createServer({ noDelay: true }, (client) => {
    if (currentMode === 'offline') {
      client.destroy();
      return;
    }
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1').setNoDelay();
    const closePair = () => {
      sockets.delete(client);
      client.destroySoon();
      upstream.destroy();
    };
    sockets.add(client);
    client.on('error', closePair).on('close', closePair).pipe(upstream);
    upstream.on('error', closePair).on('close', closePair);
    upstream.on('data', (chunk) => currentMode === 'online' && client.write(chunk));
  });

  const setMode = (mode: NetworkMode) => {
    currentMode = mode;
    if (mode !== 'responses-dropped') {
      sockets.forEach((socket) => socket.destroy());
    }
  };
  return {
    url: `http://127.0.0.1:${await listenOnFreePort(server)}`,
    setMode,
    close: () => {
      setMode('offline');
      server.close();
    },
  };
}
