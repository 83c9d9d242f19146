import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv, { type RequestHandler } from 'sirv';

import { runInWorkspace } from './commands';

async function exportPreview(outputDirectory: string): Promise<RequestHandler> {
  await runInWorkspace('dev', [
    'expo',
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
  ]);
  return sirv(outputDirectory, { single: true });
}

/**
 * Serves the phone app's browser preview. The first request starts the export, so a run that
 * never opens the app does not wait for Metro.
 */
export async function startPreviewServer(outputDirectory: string) {
  let handlerPromise: Promise<RequestHandler> | undefined;
  const server = createServer((request, response) => {
    handlerPromise ??= exportPreview(outputDirectory);
    handlerPromise.then(
      (handleRequest) => handleRequest(request, response),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
