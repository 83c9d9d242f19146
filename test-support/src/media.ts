// Generated media files. Each picture is blue with a red quadrant.
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { AttachmentData } from '@engawa/core/api/generated';

import type { Member } from './clients';
import { getServerDirectory } from './server';

/** Runs a command of `server/dev/sample_media.py`. The file is deleted when the process exits. */
async function generateFile(command: string, fileName: string, args: string[]): Promise<string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'engawa-media-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await promisify(execFile)(
    '.venv/bin/python',
    ['-m', 'dev.sample_media', command, filePath, ...args],
    { cwd: getServerDirectory() },
  );
  return filePath;
}

/** Returns the path of a JPEG. With `hasNoise` it compresses no better than a photograph. */
export function generatePhoto({
  width = 1200,
  height = 900,
  hasNoise = false,
} = {}): Promise<string> {
  const args = [String(width), String(height), hasNoise ? '--noise' : '--no-noise'];
  return generateFile('photo', 'photo.jpg', args);
}

interface VideoOptions {
  /** An MP4 is `ready` on upload. A WebM is `converting` until a server with `hasJobs` converts it. */
  format?: 'mp4' | 'webm';
  seconds?: number;
}

/** Returns the path of a video that is displayed at 180x320. */
export function generatePortraitVideo({
  format = 'mp4',
  seconds = 2,
}: VideoOptions = {}): Promise<string> {
  return generateFile('portrait-video', `video.${format}`, [String(seconds)]);
}

/** Returns the upload, whose ID goes in the `attachmentIds` of `sendMessage`. */
export async function uploadFile(member: Member, filePath: string): Promise<AttachmentData> {
  const body = new FormData();
  body.append('file', new Blob([await readFile(filePath)]), path.basename(filePath));
  const response = await fetch(`${member.server.url}/media?groupId=${member.groupId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${member.token}` },
    body,
  });
  if (!response.ok) {
    throw new Error(`upload of ${filePath} failed: ${await response.text()}`);
  }
  return (await response.json()) as AttachmentData;
}
