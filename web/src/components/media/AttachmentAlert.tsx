import { selectRejection, setRejection } from '@engawa/core/media/attachmentsSlice';
import { describeRejection } from '@engawa/core/media/mediaText';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { MdClose, MdVideocamOff } from 'react-icons/md';

import { InlineAlert } from '@/components/ui/InlineAlert';

/** Explains why a chosen file was not added to the draft. */
export function AttachmentAlert({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rejection = useAppSelector((state) => selectRejection(state, groupId));
  if (!rejection) return null;
  const { isVideo, ...text } = describeRejection(t, rejection);

  return (
    <div className="relative mx-3 mb-2 tablet:mx-6">
      <InlineAlert {...text} icon={isVideo ? MdVideocamOff : undefined} className="pe-11" />
      <button
        type="button"
        aria-label={t('common.close')}
        className="pressable absolute end-0 top-0 flex size-11 items-center justify-center rounded-field text-errorForeground"
        onClick={() => dispatch(setRejection({ groupId, rejection: null }))}
      >
        <MdClose aria-hidden size={20} />
      </button>
    </div>
  );
}
