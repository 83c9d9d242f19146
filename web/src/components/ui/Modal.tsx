import clsx from 'clsx';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MdClose } from 'react-icons/md';

import { closeEnclosingDialog, Dialog } from './Dialog';
import { IconButton } from './IconButton';
import type { TextContent } from './textContent';

interface ModalProps {
  title: TextContent;
  description?: TextContent;
  /** When `false`, only the close button dismisses it, which protects typed text. */
  isDismissible?: boolean;
  onClose: () => void;
  /** An element with `data-autofocus` receives the initial focus. */
  children: ReactNode;
}

/** A bottom sheet below 720 px and a centred dialog from there. It is open while mounted. */
export function Modal({ title, description, isDismissible, onClose, children }: ModalProps) {
  const { t } = useTranslation();
  const titleId = useId();
  return (
    <Dialog
      aria-labelledby={titleId}
      isDismissible={isDismissible}
      onClose={onClose}
      className={clsx(
        'mb-0 max-h-none w-full max-w-none rounded-t-sheet bg-backgroundElevated',
        'max-tablet:[--dialog-distance:var(--sheet-distance)]',
        'tablet:mb-auto tablet:max-w-form tablet:rounded-sheet',
      )}
    >
      <div className="flex max-h-[90dvh] flex-col pt-2">
        <div className="mx-auto h-1 w-10 shrink-0 rounded-full bg-separatorLine tablet:invisible" />
        <div className="flex items-start gap-2 pe-3 ps-5 pt-2">
          <h2 id={titleId} className="min-w-0 grow py-1.5 text-headlineSmall tracking-tight">
            {title}
          </h2>
          <IconButton icon={MdClose} label={t('common.close')} onClick={closeEnclosingDialog} />
        </div>
        <div className="overflow-y-auto overscroll-contain px-5 pb-5 pt-1">
          {description && <p className="mb-3 text-bodyMedium text-textMuted">{description}</p>}
          {children}
        </div>
      </div>
    </Dialog>
  );
}
