import clsx from 'clsx';
import { lazy, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { MdOutlineEmojiEmotions } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { LazyBoundary } from '@/components/ui/LazyBoundary';
import { useMediaQuery } from '@/hooks/useMediaQuery';
import { isImeKeyEvent } from '@/utils/keyboard';
import { MESSAGE_FIELD_ID } from '@/utils/messageField';

const EmojiDialog = lazy(() => import('../emoji/EmojiDialog'));

interface MessageFieldProps {
  value: string;
  isInvalid: boolean;
  describedBy: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
  onCancel: () => void;
}

export function MessageField({
  value,
  isInvalid,
  describedBy,
  onChange,
  onSubmit,
  onCancel,
}: MessageFieldProps) {
  const { t } = useTranslation();
  const isTouchScreen = useMediaQuery('touch');
  const fieldRef = useRef<HTMLTextAreaElement>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  function handleKeyDown(event: KeyboardEvent) {
    if (isImeKeyEvent(event)) return;
    // An on-screen keyboard has no Shift+Enter, so its Enter inserts the line break.
    const isLineBreak = isTouchScreen ? !event.ctrlKey && !event.metaKey : event.shiftKey;
    if (event.key === 'Enter' && !isLineBreak) {
      event.preventDefault();
      onSubmit();
    } else if (event.key === 'Escape') {
      onCancel();
    }
  }

  function insertEmoji(emoji: string) {
    const field = fieldRef.current;
    if (!field) return;
    field.setRangeText(emoji, field.selectionStart, field.selectionEnd, 'end');
    field.focus();
    onChange(field.value);
  }

  return (
    <div
      className={clsx(
        'flex min-w-0 flex-1 items-end rounded-[20px] bg-neutralContainer outline-2 -outline-offset-2',
        isInvalid ? 'outline outline-errorForeground' : 'outline-primaryForeground',
        !isTouchScreen && 'has-[textarea:focus]:outline',
      )}
    >
      <div data-value={value} className="growing-field min-w-0 flex-1">
        <textarea
          ref={fieldRef}
          id={MESSAGE_FIELD_ID}
          rows={1}
          dir="auto"
          translate="no"
          autoFocus={!isTouchScreen}
          aria-label={t('chat.composer.placeholder')}
          aria-invalid={isInvalid}
          aria-describedby={describedBy}
          placeholder={t('chat.composer.placeholder')}
          value={value}
          className="resize-none bg-transparent placeholder:text-textMuted focus-visible:outline-none"
          onChange={(event) => onChange(event.target.value)}
          onKeyDown={handleKeyDown}
        />
      </div>
      <IconButton
        icon={MdOutlineEmojiEmotions}
        label={t('chat.composer.insertEmoji')}
        className="hover:bg-transparent hover:text-textPrimary"
        onClick={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LazyBoundary onClose={closePicker}>
          <EmojiDialog onSelect={insertEmoji} onClose={closePicker} />
        </LazyBoundary>
      )}
    </div>
  );
}
