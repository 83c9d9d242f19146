import { isTransientError, type AppError } from '@engawa/core/api/errors';
import { getErrorText } from '@engawa/core/i18n/errorText';
import { removeOutboxEntry, retryMessage } from '@engawa/core/outbox/outboxSlice';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdRefresh } from 'react-icons/md';

import { AlertDialog } from '@/components/ui/AlertDialog';

export function SendFailure({ clientId, error }: { clientId: string; error: AppError }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <div className="ms-auto flex max-w-[460px] animate-fade flex-col items-end pb-1">
      <div className="flex min-h-8 flex-wrap items-center justify-end gap-x-4 text-labelMedium">
        <span role="alert" className="text-errorForeground">
          {t('chat.outbox.notSent')}
        </span>
        <button
          type="button"
          className="pressable touch-target flex items-center gap-0.5 rounded-sm text-primaryForeground"
          onClick={() => dispatch(retryMessage(clientId))}
        >
          <MdRefresh aria-hidden size={16} />
          <span>{t('common.retry')}</span>
        </button>
        <button
          type="button"
          className="pressable touch-target rounded-sm text-textMuted"
          onClick={() => setIsConfirming(true)}
        >
          {t('chat.outbox.discard')}
        </button>
      </div>
      {!isTransientError(error) && (
        <p className="text-balance text-end text-bodySmall text-errorForeground">
          {getErrorText(t, error)}
        </p>
      )}
      {isConfirming && (
        <AlertDialog
          isDestructive
          title={t('chat.outbox.discardTitle')}
          message={t('chat.outbox.discardMessage')}
          confirmLabel={t('chat.outbox.discardConfirm')}
          onConfirm={() => dispatch(removeOutboxEntry(clientId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </div>
  );
}
