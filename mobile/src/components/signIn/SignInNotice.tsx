import type { EngawaLink } from '@engawa/core/text/engawaLinks';
import { useTranslation } from 'react-i18next';

import type { SignOutReason } from '@/account/AccountContext';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const NOTICE_STYLES = {
  invite: { icon: 'group-add', tone: 'primary' },
  transfer: { icon: 'phonelink', tone: 'primary' },
  sessionExpired: { icon: 'lock-clock', tone: 'neutral' },
  accountDeleted: { icon: 'check-circle', tone: 'positive' },
} as const;

export function SignInNotice({ kind }: { kind: SignOutReason | EngawaLink['kind'] }) {
  const { t } = useTranslation();
  const title = t(`signIn.notice.${kind}.title`);
  useAnnouncement(title);

  return (
    <InlineAlert
      {...NOTICE_STYLES[kind]}
      title={title}
      message={t(`signIn.notice.${kind}.message`)}
    />
  );
}
