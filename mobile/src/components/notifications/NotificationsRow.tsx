import {
  api,
  useGetCurrentUserQuery,
  useUpdateCurrentUserMutation,
} from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/lists/SwitchRow';
import { PermissionSheet } from '@/components/modals/PermissionSheet';
import { useOptimisticSwitch } from '@/hooks/useOptimisticSwitch';
import { usePermission } from '@/hooks/usePermission';

export function NotificationsRow() {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const { data: user, error: loadError } = useGetCurrentUserQuery();
  const [updateUser] = useUpdateCurrentUserMutation();
  const { status, requestPermission, sheetProps } = usePermission('notifications');
  const [isSwitchedOn, setIsSwitchedOn] = useOptimisticSwitch(
    user?.notificationsEnabled ?? false,
    async (notificationsEnabled) => {
      const updatedUser = await updateUser({ userUpdate: { notificationsEnabled } }).unwrap();
      await dispatch(api.util.upsertQueryData('getCurrentUser', undefined, updatedUser));
    },
  );
  const lacksPermission = status !== null && status !== 'granted';

  async function changeSetting(isOn: boolean) {
    void setIsSwitchedOn(isOn);
    if (isOn) {
      await requestPermission();
    }
  }

  const loadErrorText = loadError && !user ? getErrorText(loadError) : undefined;

  return (
    <>
      <SwitchRow
        icon={lacksPermission ? 'notifications-off' : 'notifications'}
        title={t('notifications.title')}
        description={status === 'denied' ? t('notifications.deniedBySystem') : loadErrorText}
        isChecked={isSwitchedOn && !lacksPermission}
        onChange={changeSetting}
      />
      <PermissionSheet {...sheetProps} />
    </>
  );
}
