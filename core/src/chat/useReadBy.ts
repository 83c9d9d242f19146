import { useMemo } from 'react';

import { type MessageData, type ProfileData, useListReceiptsQuery } from '../api/generated';
import { useAppSelector } from '../store/hooks';
import { selectProfiles } from './chatsSlice';
import { selectMessage } from './selectMessage';

export interface Reader {
  profile: ProfileData;
  readAt: string;
}

/** The live list of a message's readers. Mount it once per message. */
export function useReadBy({ id: messageId, groupId, senderProfileId }: MessageData) {
  const profiles = useAppSelector((state) => selectProfiles(state, groupId));
  const readCount = useAppSelector((state) => selectMessage(state, groupId, messageId)?.readCount);
  // `readCount` is only part of the cache key, so that each new count fetches the list again.
  const query = { messageId, readCount };
  const { data, error, isFetching, refetch } = useListReceiptsQuery(query);

  const readers = useMemo(
    () =>
      data?.items.flatMap(({ profileId, readAt }): Reader[] => {
        const profile = profiles?.[profileId];
        return profile ? [{ profile, readAt }] : [];
      }),
    [data, profiles],
  );
  const recipients = Object.values(profiles ?? {}).filter(
    (profile) => profile.isMember && profile.id !== senderProfileId,
  );
  const formerReaders = readers?.filter(({ profile }) => !profile.isMember) ?? [];

  return {
    /** Undefined until the first response. */
    readers,
    /** The members other than the sender, plus the readers who have since left. */
    recipientCount: recipients.length + formerReaders.length,
    error: isFetching ? undefined : error,
    retryLoad: () => void refetch(),
  };
}
