import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormats, type DateFormats } from './dateFormats';
import { useLanguage } from './useLanguage';

const MINUTE_MS = 60_000;

function getStartOfToday(): number {
  return new Date().setHours(0, 0, 0, 0);
}

// A single timer set for midnight would be late after device sleep or a time zone change.
function subscribeToMinuteChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Returns the date formats of the current language. The object changes with it and at midnight. */
export function useDateFormats(): DateFormats {
  const { i18n } = useTranslation();
  const language = useLanguage();
  const startOfToday = useSyncExternalStore(subscribeToMinuteChange, getStartOfToday);
  return useMemo(
    () => createDateFormats(i18n, language, startOfToday),
    [i18n, language, startOfToday],
  );
}
