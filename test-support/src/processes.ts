import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { waitUntil } from './polling';

const STARTUP_TIMEOUT_MS = 120_000;

export interface RunningProcess {
  pid: number;
  /** Sends `signal`, by default SIGTERM, and waits for the exit. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves once the process accepts connections on `port`. */
export async function startListeningProcess(
  command: string,
  args: string[],
  port: number,
  options: SpawnOptions,
): Promise<RunningProcess> {
  const child = spawn(command, args, options);
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  await waitUntil(async () => child.exitCode !== null || isListening(port), STARTUP_TIMEOUT_MS);
  if (child.exitCode !== null) {
    throw new Error(`${command} exited during startup with code ${child.exitCode}`);
  }
  return {
    pid: Number(child.pid),
    stop: async (signal) => {
      child.kill(signal);
      await exit;
    },
  };
}
