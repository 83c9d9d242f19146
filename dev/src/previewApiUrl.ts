import { readPersistentParameter } from './queryParameters';

export const previewApiUrl = readPersistentParameter('api') ?? 'http://localhost:8000';
