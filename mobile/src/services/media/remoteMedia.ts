import { File } from 'expo-file-system';

import { prepareExportFile } from '../exportFiles';
import type { RemoteMedia } from './types';

export const remoteMedia: RemoteMedia = {
  async downloadFile({ uri, headers }, fileName) {
    const destination = prepareExportFile(fileName);
    return (await File.downloadFileAsync(uri, destination, { headers, idempotent: true })).uri;
  },
  // The native players send the headers, so they stream from the server.
  resolveVideoSource: (source) => Promise.resolve(source),
};
