import type { InvitePreview } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { LegalConsent } from '@/components/layout/LegalLinks';
import { PageLayout } from '@/components/layout/PageLayout';
import { LinkButton } from '@/components/ui/Button';
import type { InviteRefusal } from '@/services/inviteState';

import { InAppBrowserHint } from './InAppBrowserHint';
import { InviteCover } from './InviteCover';
import { JoinForm } from './JoinForm';

function JoinFooter({ inviteToken }: { inviteToken: string }) {
  const { t } = useTranslation();
  return (
    <>
      <div className="mb-3 flex flex-wrap items-center justify-between border-t pt-2">
        <p className="text-bodyMedium">{t('join.app.prompt')}</p>
        <LinkButton
          href={`engawa://i/${inviteToken}`}
          label={t('join.app.open')}
          variant="text"
          isCompact
          className="-me-4"
        />
      </div>
      <LegalConsent markup={t('legal.joinConsent')} />
    </>
  );
}

interface JoinViewProps {
  inviteToken: string;
  invite: InvitePreview;
  onRefusal: (refusal: InviteRefusal) => void;
}

export function JoinView({ inviteToken, invite, onRefusal }: JoinViewProps) {
  const { t } = useTranslation();
  return (
    <PageLayout title={invite.groupName} footer={<JoinFooter inviteToken={inviteToken} />}>
      <InAppBrowserHint />
      <InviteCover invite={invite} caption={t('join.invited')} />
      <JoinForm inviteToken={inviteToken} onRefusal={onRefusal} />
    </PageLayout>
  );
}
