import { useTranslation } from 'react-i18next';
import { MdLock, MdWavingHand } from 'react-icons/md';

import { EmptyStateView } from '@/components/ui/EmptyStateView';

export function EmptyChat({ isReadOnly }: { isReadOnly: boolean }) {
  const { t } = useTranslation();
  return (
    <div className="flex h-full">
      <EmptyStateView
        icon={MdWavingHand}
        title={t('chat.empty.title')}
        description={isReadOnly ? undefined : t('chat.empty.message')}
      />
    </div>
  );
}

export function ReadOnlyNotice() {
  const { t } = useTranslation();
  return (
    <p className="flex min-h-[52px] shrink-0 items-center justify-center gap-2 border-t bg-backgroundBar px-4 py-2 text-bodyMedium text-textMuted tablet:min-h-[73px]">
      <MdLock aria-hidden size={18} />
      <span>{t('chat.readOnly')}</span>
    </p>
  );
}
