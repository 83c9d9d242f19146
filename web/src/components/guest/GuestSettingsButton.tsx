import { useServerEvent } from '@engawa/core/realtime/useServerEvent';
import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdSettings } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { LazyBoundary } from '@/components/ui/LazyBoundary';
import { useSnackbar } from '@/components/ui/Snackbar';

import type { SettingsView } from './SettingsMenu';

const GuestSettingsDialog = lazy(() => import('./GuestSettingsDialog'));

export function GuestSettingsButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const [view, setView] = useState<SettingsView>();
  const closeDialog = () => setView(undefined);

  // A transfer link stays usable after its dialog has closed.
  useServerEvent('transfer:accept', ({ target }) => {
    if (target === 'browser' && view !== 'transfer') {
      showSnackbar({ message: t('transfers.outcome.used.title') });
    }
  });

  return (
    <>
      <IconButton
        icon={MdSettings}
        label={t('common.tabs.settings')}
        aria-haspopup="dialog"
        onClick={() => setView('menu')}
      />
      {view && (
        <LazyBoundary onClose={closeDialog}>
          <GuestSettingsDialog
            groupId={groupId}
            view={view}
            onViewChange={setView}
            onClose={closeDialog}
          />
        </LazyBoundary>
      )}
    </>
  );
}
