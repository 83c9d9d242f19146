// Two API processes on a private PostgreSQL and Redis, each of which a test can kill.
import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '@engawa/test-support/network';
import { waitUntil } from '@engawa/test-support/polling';
import { type RunningProcess, startListeningProcess } from '@engawa/test-support/processes';
import { executeSql, startPythonServer } from '@engawa/test-support/server';

function readOutput(command: string, ...args: string[]): string {
  return execFileSync(command, args).toString().trim();
}

/** `killSignal` ends the process without a clean shutdown. */
async function startService(
  startProcess: (port: number) => Promise<RunningProcess>,
  killSignal: NodeJS.Signals = 'SIGKILL',
) {
  const port = await findFreePort();
  let runningProcess = await startProcess(port);
  return {
    port,
    killProcess: () => runningProcess.stop(killSignal),
    restartProcess: async () => {
      await runningProcess.stop(killSignal);
      runningProcess = await startProcess(port);
    },
  };
}

function startPostgres(directory: string) {
  const binaryDirectory = readOutput('pg_config', '--bindir');
  // PostgreSQL refuses to run as root.
  const uid = process.getuid() === 0 ? Number(readOutput('id', '-u', 'nobody')) : undefined;
  const options = { uid, cwd: directory, stdio: 'ignore' } as const;
  const initArguments = ['--auth=trust', '--no-sync', '--locale=C', '--username=engawa', 'data'];
  execFileSync(`${binaryDirectory}/initdb`, initArguments, options);

  return startService(async (port) => {
    const args = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', ''];
    const postgres = await startListeningProcess(
      `${binaryDirectory}/postgres`,
      args,
      port,
      options,
    );
    const databaseUrl = `postgresql://engawa@127.0.0.1:${port}/postgres`;
    await waitUntil(() => executeSql({ databaseUrl }, 'SELECT 1').catch(() => null));
    return postgres;
  }, 'SIGQUIT');
}

function startRedis(directory: string) {
  return startService((port) => {
    const args = ['--bind', '127.0.0.1', '--port', String(port), '--save', ''];
    return startListeningProcess('redis-server', args, port, { cwd: directory, stdio: 'ignore' });
  });
}

export async function startCluster() {
  const directory = mkdtempSync(path.join(tmpdir(), 'engawa-cluster-'));
  chmodSync(directory, 0o777);
  const [postgres, redis] = await Promise.all([startPostgres(directory), startRedis(directory)]);
  const env = {
    DATABASE_URL: `postgresql://engawa@127.0.0.1:${postgres.port}/engawa`,
    REDIS_URL: `redis://127.0.0.1:${redis.port}`,
    MESSAGE_RATE: '10000/second',
  };
  const startApi = async () => {
    const args = ['dev', '--no-demo', '--no-jobs'];
    const service = await startService((port) => startPythonServer(args, port, env));
    return { ...service, url: `http://127.0.0.1:${service.port}` };
  };
  // In sequence, because the first process migrates the database.
  const servers = [await startApi(), await startApi()];

  const stopCluster = async () => {
    await Promise.all([...servers, redis, postgres].map((service) => service.killProcess()));
    rmSync(directory, { recursive: true });
  };
  return { postgres, redis, servers, stopCluster };
}
