import { mediaFiles } from './mediaFiles';
import { mediaPicker } from './mediaPicker';
import { remoteMedia } from './remoteMedia';
import type { MediaServices } from './types';

export const deviceMediaServices: MediaServices = { mediaFiles, mediaPicker, remoteMedia };
