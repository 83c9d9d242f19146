import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '@engawa/test-support/network';
import { waitUntil } from '@engawa/test-support/polling';

const HOST = '127.0.0.1';

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  return once(socket, 'connect')
    .then(() => true)
    .catch(() => false)
    .finally(() => socket.destroy());
}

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
  const child = spawn('turnserver', flags, { stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'close');
  await waitUntil(() => isListening(port));

  return {
    env: { TURN_URLS: JSON.stringify([`turn:${HOST}:${port}`]), TURN_SECRET: secret },
    stop: async () => {
      child.kill();
      await exit;
      await rm(dataDirectory, { recursive: true });
    },
  };
}
