import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deleteExportFiles } from './exportFiles';
import type { Sharing } from './types';

export const sharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  deleteExportFiles,
};
