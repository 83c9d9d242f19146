import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs an installed package's executable. A failure rejects with the command's output. */
export async function runInWorkspace(workspace: string, command: string[]): Promise<void> {
  await promisify(execFile)('npm', ['exec', '--no', '--', ...command], {
    cwd: path.join(REPOSITORY_DIRECTORY, workspace),
  });
}
