import { EmojiPicker, type EmojiData, type EmojiPickerListProps } from 'frimousse';
import { useCallback, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaQuery } from '@/hooks/useMediaQuery';
import { isImeKeyEvent } from '@/utils/keyboard';

import { EmojiCategoryBar } from './EmojiCategoryBar';

const COLUMN_COUNT = 7;

const LIST_COMPONENTS: EmojiPickerListProps['components'] = {
  CategoryHeader: ({ category, ...props }) => (
    <div {...props} className="bg-backgroundElevated pb-1.5 pt-3 text-labelMedium text-textMuted">
      {category.label}
    </div>
  ),
  // The picker counts rows and columns from 0, which ARIA forbids. It finds later rows by index.
  Row: (props) => <div {...props} aria-rowindex={props['aria-rowindex'] || undefined} />,
  Emoji: ({ emoji, style, ...props }) => (
    <button
      {...props}
      aria-colindex={undefined}
      style={{ ...style, width: `${100 / COLUMN_COUNT}%` }}
      className="pressable h-11 rounded-field text-[26px] data-[active]:bg-primaryContainer"
    >
      {emoji.emoji}
    </button>
  ),
};

/** The picker listens on `document`, and would select an emoji on the Enter that confirms a word. */
function stopImeKeyEvent(event: KeyboardEvent): void {
  if (isImeKeyEvent(event)) event.stopPropagation();
}

interface EmojiGridProps {
  data: EmojiData;
  onSelect: (emoji: string) => void;
}

export function EmojiGrid({ data, onSelect }: EmojiGridProps) {
  const { t } = useTranslation();
  const isTouchScreen = useMediaQuery('touch');
  const listRef = useRef<HTMLDivElement>(null);
  const [query, setQuery] = useState('');
  const scrollToCategory = (offset: number) =>
    listRef.current
      ?.querySelectorAll('[frimousse-list-sizer] > [frimousse-category]')
      [offset]?.scrollIntoView();
  return (
    <EmojiPicker.Root
      locale={data.locale}
      columns={COLUMN_COUNT}
      resolveEmojiData={useCallback(() => data, [data])}
      className="isolate flex h-full flex-col"
      onEmojiSelect={({ emoji }) => onSelect(emoji)}
    >
      <div className="flex gap-2">
        <EmojiPicker.Search
          autoFocus={!isTouchScreen}
          aria-label={t('chat.emoji.search')}
          placeholder={t('chat.emoji.search')}
          className="min-h-11 min-w-0 grow appearance-none rounded-full bg-neutralContainer px-4 placeholder:text-textMuted focus-visible:-outline-offset-2"
          value={query}
          onChange={(event) => setQuery(event.target.value)}
          onKeyDown={stopImeKeyEvent}
        />
        <EmojiPicker.SkinToneSelector
          aria-label={t('webChat.emoji.skinTone')}
          className="pressable size-11 shrink-0 rounded-full bg-neutralContainer text-[22px]"
        />
      </div>
      <EmojiPicker.Viewport tabIndex={0} className="flex-1 focus-visible:-outline-offset-2">
        <EmojiPicker.Empty className="block py-10 text-center text-bodyMedium text-textMuted">
          {t('webChat.emoji.noMatches')}
        </EmojiPicker.Empty>
        <EmojiPicker.List ref={listRef} components={LIST_COMPONENTS} className="select-none" />
      </EmojiPicker.Viewport>
      {!query && <EmojiCategoryBar onSelect={scrollToCategory} />}
    </EmojiPicker.Root>
  );
}
