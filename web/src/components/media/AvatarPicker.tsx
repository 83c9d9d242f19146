import { useAvatar } from '@engawa/core/media/useAvatar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MdPhotoCamera } from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { Button } from '@/components/ui/Button';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Spinner } from '@/components/ui/Spinner';
import { mediaFiles } from '@/services/mediaFiles';

import { FileInput } from './FileInput';

/** Saves each change at once, independently of the form around it. */
export function AvatarPicker({ groupId, displayName }: { groupId: string; displayName: string }) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const buttonRef = useRef<HTMLButtonElement>(null);
  const avatar = useAvatar(groupId, mediaFiles);

  function removeAvatar() {
    // The focused button is about to unmount.
    buttonRef.current?.focus();
    void avatar.removeAvatar();
  }

  return (
    <div className="flex flex-col items-center gap-2">
      <button
        ref={buttonRef}
        type="button"
        aria-label={avatar.hasAvatar ? t('media.avatar.change') : t('media.avatar.add')}
        aria-busy={avatar.isPending}
        aria-disabled={avatar.isPending}
        className="pressable relative rounded-full text-textOnFill"
        onClick={() => !avatar.isPending && inputRef.current?.click()}
      >
        <ProfileAvatar
          profileId={avatar.profileId}
          name={displayName}
          avatarUrl={avatar.avatarUrl}
          size={88}
        />
        {avatar.isPending && (
          <span className="absolute inset-0 flex items-center justify-center rounded-full bg-scrim">
            <Spinner />
          </span>
        )}
        <span className="absolute -bottom-1 -end-1.5 rounded-full border-[3px] border-backgroundElevated bg-primaryFill p-[7px]">
          <MdPhotoCamera aria-hidden size={18} />
        </span>
      </button>
      <FileInput
        ref={inputRef}
        isSinglePhoto
        onSelect={([file]) => file && void avatar.changeAvatar(file)}
      />
      {avatar.hasAvatar && (
        <Button
          isCompact
          variant="destructiveText"
          label={t('media.avatar.remove')}
          disabled={avatar.isPending}
          onClick={removeAvatar}
        />
      )}
      {avatar.failure && (
        <ErrorAlert
          title={t('media.avatar.failed')}
          error={avatar.failure.error}
          className="mt-1 self-stretch"
          onRetry={avatar.failure.retryChange}
        />
      )}
    </div>
  );
}
