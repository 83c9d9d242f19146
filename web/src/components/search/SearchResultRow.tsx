import type { MessageData } from '@engawa/core/api/generated';
import { selectProfile } from '@engawa/core/chat/chatsSlice';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getProfileName } from '@engawa/core/profiles/names';
import { useAppSelector } from '@engawa/core/store/hooks';
import { getSearchSnippet } from '@engawa/core/text/searchHighlights';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '@/components/avatars/MemberAvatar';
import { closeEnclosingDialog } from '@/components/ui/Dialog';
import { UserText } from '@/components/ui/UserText';
import { useMessageActions } from '@/hooks/chat/useMessageActions';

export function SearchResultRow({ message, query }: { message: MessageData; query: string }) {
  const { t } = useTranslation();
  const { formatListTimestamp } = useDateFormats();
  const { jumpToMessage, ownProfileId } = useMessageActions();
  const sender = useAppSelector((state) =>
    selectProfile(state, message.groupId, message.senderProfileId),
  );
  return (
    <li>
      <button
        type="button"
        className="pressable flex w-full items-start gap-3 ps-4 pt-3 text-left hover:bg-neutralContainer focus-visible:-outline-offset-2"
        onClick={(event) => {
          closeEnclosingDialog(event);
          jumpToMessage(message.sequence);
        }}
      >
        <MemberAvatar profile={sender} size={40} />
        <span className="min-w-0 flex-1 border-b pb-3 pe-4">
          <span className="flex items-baseline justify-between gap-3">
            <UserText className="truncate text-titleMedium">
              {sender?.id === ownProfileId ? t('common.you') : getProfileName(t, sender)}
            </UserText>
            <time dateTime={message.createdAt} className="shrink-0 text-bodySmall text-textMuted">
              {formatListTimestamp(message.createdAt)}
            </time>
          </span>
          <UserText className="line-clamp-2 text-bodyMedium text-textMuted">
            {getSearchSnippet(message.body, query).map(({ text, isMatch }, index) =>
              isMatch ? (
                <mark
                  key={index}
                  className="rounded-sm bg-searchHighlight px-px font-semibold text-textPrimary"
                >
                  {text}
                </mark>
              ) : (
                text
              ),
            )}
          </UserText>
        </span>
      </button>
    </li>
  );
}
