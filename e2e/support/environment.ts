import type { ServerInfo } from '@engawa/test-support/server';

/** What the global setup passes to the worker processes. */
interface Environment {
  server: ServerInfo;
  previewUrl: string;
}

export function writeEnvironment(environment: Environment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function readEnvironment(): Environment {
  const json = process.env.E2E_ENVIRONMENT;
  if (!json) throw new Error('E2E_ENVIRONMENT is not set: the global setup did not run');
  return JSON.parse(json) as Environment;
}
