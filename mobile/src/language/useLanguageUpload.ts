import { api, type UserUpdate } from '@engawa/core/api/generated';
import { selectIsForeground, selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { useLanguagePreference } from './LanguageContext';

/**
 * Saves the language to the account, for mail and push notifications. A failed request is
 * repeated on the next connection or return to the foreground.
 */
export function useLanguageUpload(): void {
  const dispatch = useAppDispatch();
  const { preference, deviceLanguage } = useLanguagePreference();
  const canUpload = useAppSelector((state) => selectIsOnline(state) && selectIsForeground(state));
  const savedUpdate = useRef<UserUpdate>(null);
  const requestQueue = useRef(Promise.resolve());

  useEffect(() => {
    async function uploadLanguage() {
      const userUpdate = { uiLanguage: preference, deviceLanguage };
      if (!shallowEqual(userUpdate, savedUpdate.current)) {
        const { error } = await dispatch(api.endpoints.updateCurrentUser.initiate({ userUpdate }));
        savedUpdate.current = error ? null : userUpdate;
      }
    }

    if (canUpload) {
      // Concurrent requests could reach the server in the wrong order.
      requestQueue.current = requestQueue.current.then(uploadLanguage);
    }
  }, [canUpload, deviceLanguage, dispatch, preference]);
}
