import type { GroupData } from '@engawa/core/api/generated';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MdArrowBack, MdCancel, MdSearch } from 'react-icons/md';

import { closeEnclosingDialog, Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';

import { SearchResults } from './SearchResults';

interface SearchDialogProps {
  group: GroupData;
  input: string;
  onInputChange: (input: string) => void;
  onClose: () => void;
}

export default function SearchDialog({ group, input, onInputChange, onClose }: SearchDialogProps) {
  const { t } = useTranslation();
  const fieldRef = useRef<HTMLInputElement>(null);

  function clearInput() {
    onInputChange('');
    fieldRef.current?.focus();
  }

  return (
    <Dialog
      aria-label={t('chat.topBar.search')}
      className="size-full max-h-none max-w-none bg-backgroundBase tablet:h-[min(640px,85dvh)] tablet:w-[560px] tablet:rounded-sheet tablet:bg-backgroundElevated"
      onClose={onClose}
    >
      <div className="flex h-full flex-col">
        <div className="flex min-h-14 items-center gap-1.5 border-b pe-4 ps-1.5 tablet:min-h-[72px] tablet:ps-3">
          <IconButton icon={MdArrowBack} label={t('common.back')} onClick={closeEnclosingDialog} />
          <div className="relative flex grow items-center">
            <MdSearch
              aria-hidden
              size={20}
              className="pointer-events-none absolute start-3 text-textMuted"
            />
            <input
              ref={fieldRef}
              data-autofocus
              role="searchbox"
              enterKeyHint="search"
              autoComplete="off"
              aria-label={t('search.placeholder')}
              placeholder={t('search.placeholder')}
              value={input}
              className="min-h-10 w-full rounded-full bg-neutralContainer px-10 placeholder:text-textMuted focus-visible:-outline-offset-2"
              onChange={(event) => onInputChange(event.target.value)}
              onFocus={(event) => event.target.select()}
            />
            {input && (
              <IconButton
                isCompact
                icon={MdCancel}
                label={t('search.clear')}
                className="!absolute end-1"
                onClick={clearInput}
              />
            )}
          </div>
        </div>
        <SearchResults group={group} input={input} />
      </div>
    </Dialog>
  );
}
