import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { SessionEndReason } from '@/services/GuestSessionController';

import { DeleteDataDialog } from './DeleteDataDialog';

/** After these, the server still has the profile and this browser's key still identifies it. */
const DELETABLE_REASONS: SessionEndReason[] = ['left', 'removed', 'banned', 'suspended'];

/** For the notice page of a former guest. */
export function DeleteDataButton({
  groupId,
  reason,
}: {
  groupId: string;
  reason: SessionEndReason;
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!DELETABLE_REASONS.includes(reason)) return null;

  return (
    <>
      <Button
        variant="destructiveText"
        label={t('guest.deletion.action')}
        onClick={() => setIsOpen(true)}
      />
      {isOpen && <DeleteDataDialog groupId={groupId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
