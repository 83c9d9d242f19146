import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useCallback } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Modal } from '@/components/ui/Modal';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useRequest } from '@/hooks/useRequest';
import { fetchEmojiData } from '@/services/emojiData';

import { EmojiGrid } from './EmojiGrid';

interface EmojiDialogProps {
  /** Called after the dialog has closed, so it can move the focus. */
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export default function EmojiDialog({ onSelect, onClose }: EmojiDialogProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data, error, refetch } = useRequest(
    useCallback(() => fetchEmojiData(language, t), [language, t]),
  );

  function selectEmoji(emoji: string) {
    flushSync(onClose);
    onSelect(emoji);
  }

  return (
    <Modal title={t('webChat.emoji.title')} onClose={onClose}>
      <div className="h-[min(400px,60dvh)]">
        {data && <EmojiGrid data={data} onSelect={selectEmoji} />}
        {error && <ErrorAlert error={error} onRetry={refetch} />}
        {!data && !error && (
          <Skeleton className="flex flex-col gap-3">
            <SkeletonBlock className="h-11 rounded-full" />
            <SkeletonBlock className="h-40 rounded-card" />
          </Skeleton>
        )}
      </div>
    </Modal>
  );
}
