import type { TFunction } from 'i18next';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

function formatClockDuration(totalSeconds: number, minuteDigitCount: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / HOUR_SECONDS);
  const minutes = String(Math.floor((wholeSeconds % HOUR_SECONDS) / MINUTE_SECONDS));
  const seconds = String(wholeSeconds % MINUTE_SECONDS).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes.padStart(minuteDigitCount, '0')}:${seconds}`;
}

/** "04:12" or "1:04:12", in every language. */
export function formatCallDuration(seconds: number): string {
  return formatClockDuration(seconds, 2);
}

/** "0:42", in every language. */
export function formatVideoDuration(seconds: number): string {
  return formatClockDuration(seconds, 1);
}

/** "90 seconds", "3 minutes" or "1 hour": the largest unit that expresses `seconds` exactly. */
export function formatDuration(t: TFunction, seconds: number): string {
  if (seconds % HOUR_SECONDS === 0) return t('dates.hours', { count: seconds / HOUR_SECONDS });
  if (seconds % MINUTE_SECONDS === 0) {
    return t('dates.minutes', { count: seconds / MINUTE_SECONDS });
  }
  return t('dates.seconds', { count: seconds });
}

/** Rounds `seconds` up to a whole unit, so that a retry after the stated delay succeeds. */
export function formatRetryDelay(t: TFunction, seconds: number): string {
  const unitSeconds = [HOUR_SECONDS, MINUTE_SECONDS].find((unit) => seconds >= unit) ?? 1;
  return formatDuration(t, Math.max(1, Math.ceil(seconds / unitSeconds)) * unitSeconds);
}
