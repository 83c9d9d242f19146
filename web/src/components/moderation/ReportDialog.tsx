import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { formatMessageExcerpt } from '@engawa/core/moderation/reports';
import { useReportForm } from '@engawa/core/moderation/useReportForm';
import { getProfileName } from '@engawa/core/profiles/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdFlag } from 'react-icons/md';

import { AlertDialog } from '@/components/ui/AlertDialog';
import { Button } from '@/components/ui/Button';
import { closeEnclosingDialog } from '@/components/ui/Dialog';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { Modal } from '@/components/ui/Modal';
import { useSnackbar } from '@/components/ui/Snackbar';
import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';
import { UserText } from '@/components/ui/UserText';

import { ReportForm } from './ReportForm';

function DuplicateNotice() {
  const { t } = useTranslation();
  return (
    <div role="alert">
      <EmptyStateView
        icon={MdFlag}
        titleElement="h3"
        title={t('moderation.report.duplicateTitle')}
        description={t('errors.report_duplicate')}
      >
        <Button
          autoFocus
          variant="neutral"
          label={t('common.close')}
          onClick={closeEnclosingDialog}
        />
      </EmptyStateView>
    </div>
  );
}

interface ReportDialogProps {
  request: ModerationRequest;
  onClose: () => void;
}

export default function ReportDialog({ request, onClose }: ReportDialogProps) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useReportForm(request, {
    onSent: () => {
      showSnackbar({ message: t('moderation.report.sent') });
      onClose();
    },
  });
  const { message, profile } = request;
  const name = getProfileName(t, profile);

  if (isConfirmingDiscard) {
    return (
      <AlertDialog
        isDestructive
        title={t('common.discardChanges.title')}
        message={t('common.discardChanges.message')}
        confirmLabel={t('common.discardChanges.confirm')}
        cancelLabel={t('common.discardChanges.cancel')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  if (form.isDuplicate) {
    return (
      <Modal title={form.title} onClose={onClose}>
        <DuplicateNotice />
      </Modal>
    );
  }
  return (
    <Modal
      title={form.title}
      description={
        <TextWithName markup={t('moderation.report.description', NAME_TAG)} name={name} />
      }
      onClose={form.hasUnsavedInput ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {message && (
        <blockquote className="mb-2 rounded-quote border-s-[3px] border-primaryForeground bg-neutralContainer px-2.5 py-1.5 text-labelMedium">
          <UserText className="block truncate text-primaryForeground">{name}</UserText>
          <UserText className="line-clamp-2 font-normal text-textMuted">
            {formatMessageExcerpt(t, message.body, message.attachments.length)}
          </UserText>
        </blockquote>
      )}
      <ReportForm form={form} />
    </Modal>
  );
}
