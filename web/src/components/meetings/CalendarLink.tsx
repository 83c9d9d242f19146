import { useTranslation } from 'react-i18next';
import { MdEditCalendar } from 'react-icons/md';

import { LinkButton } from '@/components/ui/Button';

/** The guest's cookie authenticates the download. */
export function CalendarLink({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  return (
    <div className="flex flex-col gap-1.5">
      <LinkButton
        download
        isCompact
        variant="tonal"
        icon={MdEditCalendar}
        label={t('meetings.addToCalendar')}
        href={`/groups/${groupId}/meeting.ics`}
      />
      <p className="text-balance text-center text-bodySmall text-textMuted">
        {t('meetings.calendarHint')}
      </p>
    </div>
  );
}
