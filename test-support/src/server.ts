import { execFile, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { findFreePort } from './network';
import { waitUntil } from './polling';

const STARTUP_TIMEOUT_MS = 120_000;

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

async function isListening(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    () => true,
    () => false,
  );
}

/** Starts the server's dev entry point on a free port, with a database that `stop` drops. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const logDirectory = mkdtempSync(path.join(tmpdir(), 'engawa-'));
  const logFile = path.join(logDirectory, 'server.log');
  writeFileSync(logFile, '');

  const flags = [
    '--temporary',
    options.hasDemoData ? '--demo' : '--no-demo',
    options.hasJobs ? '--jobs' : '--no-jobs',
  ];
  const child = spawn('.venv/bin/python', ['-m', 'dev', ...flags], {
    cwd: getServerDirectory(),
    env: { ...process.env, PORT: String(port), PUBLIC_URL: url, ...options.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  createInterface(child.stdout).on('line', (line) => appendFileSync(logFile, `${line}\n`));

  await waitUntil(async () => child.exitCode !== null || isListening(url), STARTUP_TIMEOUT_MS);
  if (child.exitCode !== null || child.pid === undefined) {
    throw new Error(`server exited during startup with code ${child.exitCode}`);
  }
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = /^Database: (\w+)$/m.exec(readFileSync(logFile, 'utf8'))?.[1] ?? '';

  const stop = async () => {
    child.kill();
    await exit;
    rmSync(logDirectory, { recursive: true });
  };
  return { url, databaseUrl: databaseUrl.href, logFile, pid: child.pid, stop };
}

/** Runs SQL for what the API cannot arrange, such as an old timestamp. Returns psql's output. */
export async function executeSql(server: ServerInfo, sql: string): Promise<string> {
  const { stdout } = await promisify(execFile)('psql', [server.databaseUrl, '-XAtc', sql]);
  return stdout.trim();
}

/** Waits for the code in the mail to `email` at `mailIndex`. The server needs `hasJobs`. */
export function readSignInCode(server: ServerInfo, email: string, mailIndex = 0): Promise<string> {
  const prefix = `Mail to ${email}:`;
  return waitUntil(() => {
    const lines = readFileSync(server.logFile, 'utf8').split('\n');
    const subject = lines
      .filter((line) => line.startsWith(prefix))
      [mailIndex]?.slice(prefix.length);
    return subject?.match(/\d{6}/)?.[0];
  });
}
