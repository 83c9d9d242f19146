import type { ServerInfo } from '@engawa/test-support/server';

/** Returns the server that all test files of this run share. */
export function getServer(): ServerInfo {
  return JSON.parse(process.env.TEST_SERVER_INFO);
}
