import type { InvitePreview } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { LegalConsent } from '@/components/layout/LegalLinks';
import { PageLayout } from '@/components/layout/PageLayout';
import type { InviteRefusal } from '@/services/inviteState';

import { InAppBrowserHint } from './InAppBrowserHint';
import { InviteCover } from './InviteCover';
import { JoinForm } from './JoinForm';
import { OpenInAppRow } from './OpenInAppRow';

function JoinFooter({ inviteToken }: { inviteToken: string }) {
  const { t } = useTranslation();
  return (
    <>
      <OpenInAppRow path={`i/${inviteToken}`} />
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
