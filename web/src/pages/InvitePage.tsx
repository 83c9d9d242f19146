import { parseEngawaLink } from '@engawa/core/text/engawaLinks';
import { useCallback } from 'react';
import { useLocation } from 'wouter';

import {
  BannedNotice,
  GroupFullNotice,
  InvalidInviteNotice,
} from '@/components/join/InviteNotices';
import { InviteSkeleton } from '@/components/join/InviteSkeleton';
import { JoinView } from '@/components/join/JoinView';
import { ReturningGuestView } from '@/components/join/ReturningGuestView';
import { useRequest } from '@/hooks/useRequest';
import { getPreloadedInviteState, loadInviteState } from '@/services/inviteState';

function InviteView({ token }: { token: string }) {
  const {
    data: state,
    error,
    setData,
    refetch,
  } = useRequest(
    useCallback(() => loadInviteState(token), [token]),
    getPreloadedInviteState(token),
  );

  switch (state?.status) {
    case undefined:
      return <InviteSkeleton error={error} onRetry={refetch} />;
    case 'joinable':
      return <JoinView inviteToken={token} invite={state.invite} onRefusal={setData} />;
    case 'member':
      return (
        <ReturningGuestView
          invite={state.invite}
          groupId={state.groupId}
          displayName={state.displayName}
        />
      );
    case 'invalid':
      return <InvalidInviteNotice memberGroupId={state.memberGroupId} />;
    case 'banned':
      return <BannedNotice />;
    case 'full':
      return <GroupFullNotice onRetry={refetch} />;
  }
}

export default function InvitePage() {
  const [pathname] = useLocation();
  // Parsing drops the punctuation that a messenger can include at the end of a link.
  const link = parseEngawaLink(pathname);
  return link ? <InviteView key={link.token} token={link.token} /> : <InvalidInviteNotice />;
}
