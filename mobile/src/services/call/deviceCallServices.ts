import { callAudio } from './callAudio';
import { foregroundService } from './foregroundService';
import type { CallServices } from './types';
import { webRtc } from './webRtc';

export const deviceCallServices: CallServices = { callAudio, foregroundService, webRtc };
