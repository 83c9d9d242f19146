import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '@engawa/test-support/network';
import { startListeningProcess } from '@engawa/test-support/processes';

const HOST = '127.0.0.1';

/** Starts coturn on loopback. `env` has the settings with which a server uses it. */
export async function startTurnServer() {
  const port = await findFreePort();
  const secret = randomUUID();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'engawa-turn-'));
  const flags = [
    '-n',
    `--listening-ip=${HOST}`,
    `--listening-port=${port}`,
    `--relay-ip=${HOST}`,
    '--allow-loopback-peers',
    '--use-auth-secret',
    `--static-auth-secret=${secret}`,
    '--realm=engawa.invalid',
    '--no-cli',
    '--no-tls',
    '--no-dtls',
    '--log-file=stdout',
    `--pidfile=${path.join(dataDirectory, 'turnserver.pid')}`,
    `--userdb=${path.join(dataDirectory, 'users.sqlite')}`,
  ];
  const coturn = await startListeningProcess('turnserver', flags, port, { stdio: 'ignore' });

  return {
    env: { TURN_URLS: JSON.stringify([`turn:${HOST}:${port}`]), TURN_SECRET: secret },
    stop: async () => {
      await coturn.stop('SIGKILL');
      await rm(dataDirectory, { recursive: true });
    },
  };
}
