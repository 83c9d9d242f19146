import type { PageRequest } from '@engawa/core/chat/messageWindow';
import type { PagingState } from '@engawa/core/chat/useChat';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Spinner } from '@/components/ui/Spinner';

interface PagingStatusProps {
  paging: PagingState;
  onRetry: (request: PageRequest) => void;
}

/** Overlays the list, so that its appearance does not move the messages. */
export function PagingStatus({ paging: { request, error }, onRetry }: PagingStatusProps) {
  const { t } = useTranslation();
  return (
    <div
      className={clsx(
        'pointer-events-none absolute inset-x-3 flex justify-center',
        request === 'newer' ? 'bottom-16' : 'top-3',
      )}
    >
      {error ? (
        <ErrorAlert
          title={t('chat.list.loadFailed')}
          error={error}
          className="pointer-events-auto shadow-md"
          onRetry={() => onRetry(request)}
        />
      ) : (
        <div
          role="progressbar"
          aria-label={t('common.loading')}
          className={clsx(
            'animate-delayed-fade rounded-full border bg-backgroundElevated p-2 text-primaryForeground shadow-md',
            // The first date separator occupies the top centre.
            request !== 'newer' && 'ms-auto',
          )}
        >
          <Spinner />
        </div>
      )}
    </div>
  );
}
