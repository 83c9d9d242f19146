// Generated media files. Except for the illustrations, each picture is blue with a red quadrant.
import { execFile } from 'node:child_process';
import { mkdtempSync, openAsBlob, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type {
  AttachmentData,
  MediaItemData,
  MediaPage,
  MessageData,
} from '@engawa/core/api/generated';

import { callApi, type Member, sendMessage } from './clients';
import { getServerDirectory, PYTHON_PATH } from './server';

const temporaryDirectories: string[] = [];
process.once('exit', () =>
  temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })),
);

/** Runs a command of `server/dev/sample_media.py`. The file is deleted when the process exits. */
async function generateFile(command: string, fileName: string, args: string[]): Promise<string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'engawa-media-'));
  temporaryDirectories.push(directory);
  const filePath = path.join(directory, fileName);
  await promisify(execFile)(PYTHON_PATH, ['-m', 'dev.sample_media', command, filePath, ...args], {
    cwd: getServerDirectory(),
  });
  return filePath;
}

interface PhotoOptions {
  width?: number;
  height?: number;
  /** A PNG is transparent instead of blue. */
  format?: 'jpg' | 'png' | 'heic';
  /** Makes the picture compress no better than a photograph. */
  hasNoise?: boolean;
}

/** Returns the path of a photo. */
export function generatePhoto(options: PhotoOptions = {}): Promise<string> {
  const { width = 1200, height = 900, format = 'jpg', hasNoise = false } = options;
  const args = [String(width), String(height), hasNoise ? '--noise' : '--no-noise'];
  return generateFile('photo', `photo.${format}`, args);
}

type IllustrationName = 'blossoms' | 'cat' | 'go-board' | 'mountain' | 'tea';

/** Returns the path of a picture for screenshots, or of a 42 s video that shows it. */
export function generateIllustration(name: IllustrationName, format: 'jpg' | 'mp4' = 'jpg') {
  return generateFile('illustration', `${name}.${format}`, [name]);
}

/** Returns the path of an MP4 that is slightly larger than `byteCount`. */
export function generateLargeVideo(byteCount: number): Promise<string> {
  return generateFile('large-video', 'video.mp4', [String(byteCount)]);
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
  body.append('file', await openAsBlob(filePath), path.basename(filePath));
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

export async function sendFiles(
  sender: Member,
  filePaths: string[],
  caption = '',
): Promise<MessageData> {
  const uploads = await Promise.all(filePaths.map((filePath) => uploadFile(sender, filePath)));
  return sendMessage(sender, caption, { attachmentIds: uploads.map((upload) => upload.id) });
}

/** Returns the first page of the group's photos and videos, newest message first. */
export async function listMedia(member: Member): Promise<MediaItemData[]> {
  return (await callApi<MediaPage>(member, 'GET', `/groups/${member.groupId}/media`)).items;
}
