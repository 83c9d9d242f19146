import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { prepareExportFile } from '@/services/exportFiles';
import { sharing } from '@/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares text in `message`, the only field that both platforms send', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Join Go Club');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Join Go Club' });
});

test('shares a file with its MIME type', async () => {
  await sharing.shareFile({ uri: 'file:///poster.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///poster.pdf', { mimeType: 'application/pdf' });
});

test('deletes the exported files', () => {
  const file = prepareExportFile('meeting.ics');
  file.create();

  sharing.deleteExportFiles();

  expect(file.exists).toBe(false);
});

test('deleteExportFiles accepts a missing export directory', () => {
  sharing.deleteExportFiles();

  expect(sharing.deleteExportFiles).not.toThrow();
});
