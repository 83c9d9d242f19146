import { toAppError } from '@engawa/core/api/errors';
import { useUnlinkGuestDeviceMutation, type GuestDeviceData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { useGuestSession } from '@/hooks/useGuestSession';

import { ActionDialog } from './ActionDialog';
import { getDeviceName } from './deviceName';

interface UnlinkDialogProps {
  device: GuestDeviceData;
  isOnlyDevice: boolean;
  /** Called for another browser. Unlinking this one ends the session instead. */
  onUnlinked: () => Promise<void>;
  onClose: () => void;
}

/** `not_found` means that another browser has already unlinked the device. */
function ignoreNotFound(error: unknown): void {
  if (toAppError(error).code !== 'not_found') throw error;
}

export function UnlinkDialog({ device, isOnlyDevice, onUnlinked, onClose }: UnlinkDialogProps) {
  const { t } = useTranslation();
  const { eraseLocalData } = useGuestSession();
  const [unlinkGuestDevice] = useUnlinkGuestDeviceMutation();

  async function unlinkDevice() {
    await unlinkGuestDevice({ deviceId: device.id }).unwrap().catch(ignoreNotFound);
    await (device.isCurrent ? eraseLocalData('unlinked') : onUnlinked());
  }

  return (
    <ActionDialog
      title={
        device.isCurrent
          ? t('guest.unlink.currentTitle')
          : t('guest.unlink.title', { name: getDeviceName(t, device) })
      }
      message={isOnlyDevice ? t('guest.unlink.lastMessage') : t('guest.unlink.message')}
      confirmLabel={t('guest.unlink.action')}
      action={unlinkDevice}
      onClose={onClose}
    />
  );
}
