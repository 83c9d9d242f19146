import { useEffect, useEffectEvent } from 'react';

import type { ServerEventName, ServerEventPayloads } from '../api/events';
import { useClientContext } from '../store/hooks';

/** Calls `handleEvent` for each `name` event that arrives while the component is mounted. */
export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  handleEvent: (payload: ServerEventPayloads[Name]) => void,
): void {
  const { connection } = useClientContext();
  const onEvent = useEffectEvent(handleEvent);
  useEffect(
    () => connection.subscribeToEvent(name, (payload) => onEvent(payload)),
    [connection, name],
  );
}
