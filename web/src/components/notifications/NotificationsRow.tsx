import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdNotifications, MdNotificationsOff } from 'react-icons/md';

import { ListItem } from '@/components/ui/ListItem';
import { Switch } from '@/components/ui/Switch';
import {
  disableNotifications,
  enableNotifications,
  getNotificationStatus,
} from '@/services/browserNotifications';

export function NotificationsRow({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(() => getNotificationStatus(groupId));
  const isAvailable = status === 'on' || status === 'off';

  async function changeSetting(isOn: boolean) {
    const confirmation = { title: t('common.appName'), body: t('notifications.browser.enabled') };
    setStatus(
      isOn ? await enableNotifications(groupId, confirmation) : disableNotifications(groupId),
    );
  }

  return (
    <ListItem
      icon={isAvailable ? MdNotifications : MdNotificationsOff}
      title={t('notifications.title')}
      description={t(`notifications.browser.${isAvailable ? 'available' : status}`)}
      trailing={
        <Switch
          label={t('notifications.title')}
          isOn={status === 'on'}
          disabled={status === 'unsupported'}
          onChange={(isOn) => void changeSetting(isOn)}
        />
      }
    />
  );
}
