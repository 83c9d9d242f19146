import { useState } from 'react';

import type { ModerationRequest } from '../moderation/moderationRequest';
import type { MemberEntry } from './memberList';

/** The member whose sheet is open, and then the request that was chosen in that sheet. */
export function useMemberSelection(members: MemberEntry[]) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [request, setRequest] = useState<ModerationRequest | null>(null);
  const selectedMember = members.find(({ profile }) => profile.id === selectedId);

  // Otherwise the sheet of a member who left would reopen when they rejoin.
  if (selectedId !== null && !selectedMember) {
    setSelectedId(null);
  }

  return {
    selectedMember,
    request,
    selectMember: setSelectedId,
    closeSheet: () => setSelectedId(null),
    openRequest: (chosenRequest: ModerationRequest) => {
      setSelectedId(null);
      setRequest(chosenRequest);
    },
    closeRequest: () => setRequest(null),
  };
}
