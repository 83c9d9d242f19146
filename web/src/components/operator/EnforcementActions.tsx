import type { ReportDetailData } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdDelete, MdLockOpen, MdPersonOff } from 'react-icons/md';

import { AlertDialog } from '@/components/ui/AlertDialog';
import { CardSection } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';
import { useReportAction } from '@/hooks/operator/useReportAction';

const ACTION_APPEARANCES = {
  delete_message: { icon: MdDelete, isDestructive: true },
  suspend: { icon: MdPersonOff, isDestructive: true },
  restore: { icon: MdLockOpen, isDestructive: false },
};

type EnforcementKind = keyof typeof ACTION_APPEARANCES;

interface EnforcementDialogProps {
  report: ReportDetailData;
  kind: EnforcementKind;
  onClose: () => void;
}

function EnforcementDialog({ report, kind, onClose }: EnforcementDialogProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { applyAction, error, pendingKind } = useReportAction(report.id, onClose);
  const name = report.targetName ?? t('common.deletedUser');
  return (
    <AlertDialog
      title={<TextWithName markup={t(`operator.actions.${kind}.title`, NAME_TAG)} name={name} />}
      message={t(`operator.actions.${kind}.message`)}
      confirmLabel={t(`operator.actions.${kind}.label`)}
      isDestructive={ACTION_APPEARANCES[kind].isDestructive}
      isPending={pendingKind !== undefined}
      errorMessage={error && getErrorText(error)}
      onConfirm={() => void applyAction(kind)}
      onClose={onClose}
    />
  );
}

interface EnforcementRowProps {
  kind: EnforcementKind;
  onSelect: (kind: EnforcementKind) => void;
}

function EnforcementRow({ kind, onSelect }: EnforcementRowProps) {
  const { t } = useTranslation();
  return (
    <ListItem
      {...ACTION_APPEARANCES[kind]}
      title={t(`operator.actions.${kind}.label`)}
      description={t(`operator.actions.${kind}.description`)}
      className="min-h-[60px]"
      onClick={() => onSelect(kind)}
    />
  );
}

export function EnforcementActions({ report }: { report: ReportDetailData }) {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<EnforcementKind | null>(null);
  const canDeleteMessage = report.messageId !== null && !report.isMessageDeleted;
  // A guest is deleted together with their group.
  const hasTarget = !report.isTargetGuest || report.group !== null;
  if (!hasTarget) return null;

  return (
    <>
      <CardSection title={t('operator.enforcement')}>
        {canDeleteMessage && <EnforcementRow kind="delete_message" onSelect={setSelectedKind} />}
        <EnforcementRow
          kind={report.isTargetSuspended ? 'restore' : 'suspend'}
          onSelect={setSelectedKind}
        />
      </CardSection>
      {selectedKind && (
        <EnforcementDialog
          report={report}
          kind={selectedKind}
          onClose={() => setSelectedKind(null)}
        />
      )}
    </>
  );
}
