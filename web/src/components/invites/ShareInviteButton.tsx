import type { InviteData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getInviteShareText } from '@engawa/core/invites/inviteText';
import { useTranslation } from 'react-i18next';
import { MdShare } from 'react-icons/md';

import { Button } from '@/components/ui/Button';
import { useCopyText } from '@/hooks/useCopyText';

/** Renders nothing in a browser without the Web Share API. */
export function ShareInviteButton({
  groupName,
  invite,
}: {
  groupName: string;
  invite: InviteData;
}) {
  const { t } = useTranslation();
  const dateFormats = useDateFormats();
  const copyText = useCopyText();
  if (!('share' in navigator)) return null;

  function shareInvite() {
    const text = getInviteShareText(t, dateFormats, groupName, invite);
    navigator.share({ text }).catch((error: unknown) => {
      const isDismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!isDismissed) copyText(text, t('invites.copied'));
    });
  }

  return <Button icon={MdShare} label={t('invites.share')} onClick={shareInvite} />;
}
