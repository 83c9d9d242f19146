import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { MdCheckCircle, MdError } from 'react-icons/md';

import type { TextContent } from './textContent';

const VISIBLE_DURATION_MS = 4000;

interface SnackbarOptions {
  message: TextContent;
  isError?: boolean;
  action?: { label: string; onClick: () => void };
}

interface SnackbarContextValue {
  snackbar: SnackbarOptions | null;
  setSnackbar: (snackbar: SnackbarOptions | null) => void;
  activeRegionId: string | undefined;
  /** Returns the function that unregisters the region. */
  registerRegion: (regionId: string) => () => void;
}

const SnackbarContext = createContext<SnackbarContextValue | null>(null);

function useSnackbarContext(): SnackbarContextValue {
  const context = use(SnackbarContext);
  if (!context) throw new Error('SnackbarContext is null: render inside SnackbarProvider');
  return context;
}

export function useSnackbar(): { showSnackbar: (options: SnackbarOptions) => void } {
  return { showSnackbar: useSnackbarContext().setSnackbar };
}

function Snackbar({ snackbar }: { snackbar: SnackbarOptions }) {
  const { setSnackbar } = useSnackbarContext();
  const [isPaused, setIsPaused] = useState(false);
  const { message, isError, action } = snackbar;
  const Icon = isError ? MdError : MdCheckCircle;

  useEffect(() => {
    // A button that is removed fires no event that would end the pause.
    if (isPaused && snackbar.action) return;
    const timeoutId = setTimeout(() => setSnackbar(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [snackbar, isPaused, setSnackbar]);

  return (
    <div className="flex min-h-12 animate-rise items-center gap-2.5 rounded-field bg-inverseContainer px-4 py-2 text-bodyMedium text-textOnFill shadow-lg">
      <Icon aria-hidden size={20} />
      <span className="grow text-pretty">{message}</span>
      {action && (
        <button
          type="button"
          className="pressable touch-target pointer-events-auto shrink-0 rounded-sm font-semibold focus-visible:outline-textOnFill"
          onPointerEnter={() => setIsPaused(true)}
          onPointerLeave={() => setIsPaused(false)}
          onFocus={() => setIsPaused(true)}
          onBlur={() => setIsPaused(false)}
          onClick={() => {
            setIsPaused(false);
            setSnackbar(null);
            action.onClick();
          }}
        >
          {action.label}
        </button>
      )}
    </div>
  );
}

/**
 * A live region for the snackbar. A modal dialog makes the page behind it inert, so each dialog
 * has its own region, and the most recently mounted region shows the snackbar.
 */
export function SnackbarRegion() {
  const regionId = useId();
  const { snackbar, activeRegionId, registerRegion } = useSnackbarContext();
  useEffect(() => registerRegion(regionId), [regionId, registerRegion]);

  return (
    <div
      aria-live="polite"
      className="pointer-events-none fixed inset-x-4 bottom-20 z-50 mx-auto max-w-form"
    >
      {snackbar && regionId === activeRegionId && <Snackbar snackbar={snackbar} />}
    </div>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const [regionIds, setRegionIds] = useState<string[]>([]);
  const registerRegion = useCallback((regionId: string) => {
    setRegionIds((ids) => [...ids, regionId]);
    return () => setRegionIds((ids) => ids.filter((id) => id !== regionId));
  }, []);
  const context = useMemo(
    () => ({ snackbar, setSnackbar, activeRegionId: regionIds.at(-1), registerRegion }),
    [snackbar, regionIds, registerRegion],
  );

  return (
    <SnackbarContext value={context}>
      <SnackbarRegion />
      {children}
    </SnackbarContext>
  );
}
