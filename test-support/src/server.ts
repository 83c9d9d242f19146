import { execFile, execSync } from 'node:child_process';
import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { devNull, tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from './network';
import { waitUntil } from './polling';
import { startListeningProcess } from './processes';

/** Relative to the server's directory. */
export const PYTHON_PATH = '.venv/bin/python';

/** Plain data, so that a global setup can pass it to test processes as JSON. */
export interface ServerInfo {
  url: string;
  databaseUrl: string;
  /** The server's standard output, where the stand-ins print mail and push payloads. */
  logFile: string;
}

export interface RunningServer extends ServerInfo {
  pid: number;
  stop: () => Promise<void>;
}

export interface ServerOptions {
  /** Settings by environment variable name, such as `WEB_DIRECTORY`. */
  env?: Record<string, string>;
  hasDemoData?: boolean;
  /** Runs Celery, which mail, push, video conversion and periodic jobs need. */
  hasJobs?: boolean;
}

export function getServerDirectory(): string {
  return path.join(execSync('git rev-parse --show-toplevel').toString().trim(), 'server');
}

/** Runs `python -m` with `args` in the server's directory, and waits until it listens on `port`. */
export async function startPythonServer(
  args: string[],
  port: number,
  env: Record<string, string>,
  logFile = devNull,
) {
  const url = `http://127.0.0.1:${port}`;
  const server = await startListeningProcess(PYTHON_PATH, ['-u', '-m', ...args], port, {
    cwd: getServerDirectory(),
    env: { ...process.env, PORT: String(port), PUBLIC_URL: url, ...env },
    stdio: ['ignore', openSync(logFile, 'a'), 'inherit'],
  });
  return { ...server, url };
}

/** Starts the server's dev entry point on a free port, with a database that `stop` drops. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const logDirectory = mkdtempSync(path.join(tmpdir(), 'engawa-'));
  const logFile = path.join(logDirectory, 'server.log');
  const args = [
    'dev',
    '--temporary',
    options.hasDemoData ? '--demo' : '--no-demo',
    options.hasJobs ? '--jobs' : '--no-jobs',
  ];
  const server = await startPythonServer(args, await findFreePort(), options.env ?? {}, logFile);

  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = /^Database: (\w+)$/m.exec(readFileSync(logFile, 'utf8'))?.[1] ?? '';
  const stop = async () => {
    await server.stop();
    rmSync(logDirectory, { recursive: true });
  };
  return { ...server, databaseUrl: databaseUrl.href, logFile, stop };
}

/** Runs SQL for what the API cannot arrange, such as an old timestamp. Returns psql's output. */
export async function executeSql(
  server: Pick<ServerInfo, 'databaseUrl'>,
  sql: string,
): Promise<string> {
  const { stdout } = await promisify(execFile)('psql', [server.databaseUrl, '-XAtc', sql]);
  return stdout.trim();
}

/** Waits for the code in the sign-in mail to `email` at `mailIndex`. The server needs `hasJobs`. */
export function readSignInCode(server: ServerInfo, email: string, mailIndex = 0): Promise<string> {
  const prefix = `Mail to ${email}:`;
  return waitUntil(() => {
    const lines = readFileSync(server.logFile, 'utf8').split('\n');
    const codes = lines
      .filter((line) => line.startsWith(prefix))
      .flatMap((line) => /\d{6}/.exec(line.slice(prefix.length)) ?? []);
    return codes[mailIndex];
  });
}
