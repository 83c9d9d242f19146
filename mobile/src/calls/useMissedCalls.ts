import { FETCH_ONCE } from '@engawa/core/api/baseApi';
import {
  api,
  useDismissMissedCallMutation,
  useListMissedCallsQuery,
} from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useServerEvent } from '@engawa/core/realtime/useServerEvent';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { useCallback, useEffect, useState } from 'react';

import { useSnackbar } from '@/hooks/useSnackbar';

import { useVisibleCall } from './CallContext';

export function useMissedCalls() {
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { showSnackbar } = useSnackbar();
  const { data } = useListMissedCallsQuery();
  const [sendDismissal] = useDismissMissedCallMutation();
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const phase = useVisibleCall()?.phase;

  const refreshCalls = useCallback(async () => {
    // RTK Query would reuse a running request, whose response can predate the change.
    await dispatch(api.util.getRunningQueryThunk('listMissedCalls', undefined));
    await dispatch(api.endpoints.listMissedCalls.initiate(undefined, FETCH_ONCE));
  }, [dispatch]);

  useServerEvent('call:end', () => void refreshCalls());
  useServerEvent('block:update', () => void refreshCalls());
  useServerEvent('membership:end', () => void refreshCalls());

  // The server dismisses the missed calls between two people when a new call rings.
  useEffect(() => {
    if (phase === 'ringing' || phase === 'incoming') {
      void refreshCalls();
    }
  }, [phase, refreshCalls]);

  async function dismissCall(callId: string) {
    setDismissedIds((ids) => [...ids, callId]);
    const { error } = await sendDismissal({ callId });
    if (error) {
      setDismissedIds((ids) => ids.filter((id) => id !== callId));
      showSnackbar({ icon: 'error', message: getErrorText(error) });
    }
  }

  const calls = data?.items.filter((call) => !dismissedIds.includes(call.id)) ?? [];
  return { calls, dismissCall };
}
