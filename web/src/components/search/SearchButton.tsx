import type { GroupData } from '@engawa/core/api/generated';
import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdSearch } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { LazyBoundary } from '@/components/ui/LazyBoundary';
import { useMediaQuery } from '@/hooks/useMediaQuery';

const SearchDialog = lazy(() => import('./SearchDialog'));

/** Keeps the input between openings, so that the user can return to the same results. */
export function SearchButton({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const isDesktop = useMediaQuery('desktop');
  const [isOpen, setIsOpen] = useState(false);
  const [input, setInput] = useState('');
  const openDialog = () => setIsOpen(true);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      {isDesktop ? (
        <button
          type="button"
          className="pressable touch-target flex min-h-10 w-[min(240px,40%)] shrink-0 items-center gap-2 rounded-full bg-neutralContainer px-3 text-bodyMedium text-textMuted hover:text-textPrimary"
          onClick={openDialog}
        >
          <MdSearch aria-hidden size={20} />
          <span>{t('search.placeholder')}</span>
        </button>
      ) : (
        <IconButton icon={MdSearch} label={t('search.placeholder')} onClick={openDialog} />
      )}
      {isOpen && (
        <LazyBoundary onClose={closeDialog}>
          <SearchDialog
            group={group}
            input={input}
            onInputChange={setInput}
            onClose={closeDialog}
          />
        </LazyBoundary>
      )}
    </>
  );
}
