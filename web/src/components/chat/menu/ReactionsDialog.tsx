import type { MessageData } from '@engawa/core/api/generated';
import { selectProfiles } from '@engawa/core/chat/chatsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { Modal } from '@/components/ui/Modal';

import { ProfileListItem } from './ProfileListItem';

export function ReactionsDialog({
  message,
  onClose,
}: {
  message: MessageData;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const profiles = useAppSelector((state) => selectProfiles(state, message.groupId));
  return (
    <Modal title={t('chat.reactions.title')} onClose={onClose}>
      <ul tabIndex={0} aria-label={t('chat.reactions.title')} className="rounded-sm">
        {message.reactions.flatMap(({ emoji, profileIds }) =>
          profileIds.map((profileId) => (
            <ProfileListItem key={emoji + profileId} profile={profiles?.[profileId]}>
              <span className="text-headlineSmall font-normal">{emoji}</span>
            </ProfileListItem>
          )),
        )}
      </ul>
    </Modal>
  );
}
