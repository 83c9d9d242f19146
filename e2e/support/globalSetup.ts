import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startServer } from '@engawa/test-support/server';

import { runInWorkspace } from './commands';
import { writeEnvironment } from './environment';
import { startPreviewServer } from './previewServer';

/** Returns the teardown function. */
export default async function setUpEnvironment() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'engawa-e2e-'));
  const webDirectory = path.join(outputDirectory, 'web');
  await runInWorkspace('web', ['vite', 'build', '--outDir', webDirectory]);

  const previewServer = await startPreviewServer(path.join(outputDirectory, 'preview'));
  const previewUrl = process.env.PREVIEW_URL ?? previewServer.url;
  const env = {
    WEB_DIRECTORY: webDirectory,
    SIGN_IN_REDIRECT_URIS: JSON.stringify(['engawa://sign-in', previewUrl]),
    // Every test comes from the same IP address.
    GUEST_JOIN_RATE: '10000/minute',
    SIGN_IN_RATE: '10000/minute',
  };
  const server = await startServer({ hasJobs: true, env });
  writeEnvironment({ server, previewUrl });

  return async () => {
    previewServer.stop();
    await server.stop();
    await rm(outputDirectory, { recursive: true });
  };
}
