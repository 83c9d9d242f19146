import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { useReportForm } from '@engawa/core/moderation/useReportForm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { StateMessage } from '@/components/feedback/StateMessage';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppButton } from '@/components/ui/AppButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSnackbar } from '@/hooks/useSnackbar';
import { playHaptic } from '@/utils/haptics';

import { ReportForm } from './ReportForm';

function DuplicateNotice({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const message = t('errors.report_duplicate');
  useAnnouncement(message);

  return (
    <>
      <StateMessage icon="flag" title={t('moderation.report.duplicateTitle')} message={message} />
      <AppButton variant="neutral" label={t('common.close')} className="mt-6" onPress={onClose} />
    </>
  );
}

interface ReportSheetProps {
  isOpen: boolean;
  request: ModerationRequest;
  onClose: () => void;
}

export function ReportSheet({ isOpen, request, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useReportForm(request, {
    onSent: () => {
      Keyboard.dismiss();
      playHaptic('success');
      showSnackbar({ icon: 'check-circle', message: t('moderation.report.sent') });
      onClose();
    },
    onError: () => playHaptic('error'),
  });

  function dismissSheet() {
    if (form.hasUnsavedInput && !form.isDuplicate) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      <ModalSheet
        isOpen={isOpen && !isConfirmingDiscard}
        title={form.isDuplicate ? undefined : form.title}
        onClose={dismissSheet}
      >
        {form.isDuplicate ? (
          <DuplicateNotice onClose={onClose} />
        ) : (
          <ReportForm request={request} form={form} />
        )}
      </ModalSheet>
      <AlertDialog
        isDestructive
        isOpen={isOpen && isConfirmingDiscard}
        title={t('common.discardChanges.title')}
        message={t('common.discardChanges.message')}
        confirmLabel={t('common.discardChanges.confirm')}
        cancelLabel={t('common.discardChanges.cancel')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
