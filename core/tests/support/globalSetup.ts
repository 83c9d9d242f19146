import { type ServerInfo, startServer } from '@engawa/test-support/server';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    server: ServerInfo;
  }
}

export default async function setUpServer(project: TestProject) {
  const { stop, ...server } = await startServer();
  project.provide('server', server);
  return stop;
}
