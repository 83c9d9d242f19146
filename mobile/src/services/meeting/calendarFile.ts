import { RequestError } from '@engawa/core/api/errors';
import { REQUEST_TIMEOUT_MS } from '@engawa/core/api/http';
import { viewDocument } from '@react-native-documents/viewer';
import { File } from 'expo-file-system';

import { prepareExportFile } from '../exportFiles';

/** Uses Quick Look or `ACTION_VIEW`, because calendar apps are not targets of the share sheet. */
export async function openCalendarFile(url: string, token: string): Promise<void> {
  const file = await File.downloadFileAsync(url, prepareExportFile('meeting.ics'), {
    headers: { Authorization: `Bearer ${token}` },
    idempotent: true,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new RequestError('network_error');
  });
  await viewDocument({ uri: file.uri, mimeType: 'text/calendar' });
}
