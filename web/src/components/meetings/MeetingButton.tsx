import { useTranslation } from 'react-i18next';
import { MdEvent } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { useMeetingDialog } from '@/hooks/meetings/useMeetingDialog';

export function MeetingButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const { dialog, openDialog } = useMeetingDialog(groupId);

  return (
    <>
      <IconButton icon={MdEvent} label={t('meetings.next')} onClick={openDialog} />
      {dialog}
    </>
  );
}
