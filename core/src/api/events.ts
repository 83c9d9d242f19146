import type { components } from './schemas.generated';

export type ClientEventPayloads = components['schemas']['ClientEventPayloads'];
export type ClientEventResults = components['schemas']['ClientEventResults'];
export type ClientEventName = keyof ClientEventPayloads;

export type ServerEventPayloads = components['schemas']['ServerEventPayloads'];
export type ServerEventName = keyof ServerEventPayloads;
