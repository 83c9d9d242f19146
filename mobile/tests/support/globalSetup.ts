import { type RunningServer, startServer } from '@engawa/test-support/server';

declare global {
  var testServer: RunningServer;
}

export default async function startTestServer() {
  globalThis.testServer = await startServer();
  process.env.TEST_SERVER_INFO = JSON.stringify(globalThis.testServer);
}
