import { RequestError } from '@engawa/core/api/errors';

import type { MeetingServices } from '@/services/meeting/types';

import { browserSharing } from '../browserSharing';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

async function downloadCalendarFile(url: string, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(url, { headers }).catch(() => null);
  if (!response?.ok) {
    throw new RequestError('network_error');
  }
  const uri = URL.createObjectURL(await response.blob());
  await browserSharing.shareFile({ uri, mimeType: 'text/calendar' });
}

export const previewMeetingServices: MeetingServices = {
  DateTimePicker: BrowserDateTimePicker,
  openCalendarFile: downloadCalendarFile,
};
