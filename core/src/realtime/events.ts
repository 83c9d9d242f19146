import { type ActionCreatorWithPayload, createAction } from '@reduxjs/toolkit';

import type { ServerEventName, ServerEventPayloads } from '../api/events';

/** Returns the creator of the action that is dispatched for each `name` event from the server. */
export function getServerEventAction<Name extends ServerEventName>(name: Name) {
  return createAction<ServerEventPayloads[Name]>(`server/${name}`) as ActionCreatorWithPayload<
    ServerEventPayloads[Name]
  >;
}
