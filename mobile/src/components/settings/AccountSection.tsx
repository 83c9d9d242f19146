import { useDeleteOtherSessionsMutation } from '@engawa/core/api/generated';
import { selectOutboxEntries } from '@engawa/core/outbox/outboxSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/AccountContext';
import { useCallContext } from '@/calls/CallContext';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ConsequenceRow } from '@/components/lists/ConsequenceRow';
import { ListItem } from '@/components/lists/ListItem';
import { ListSection } from '@/components/lists/ListSection';
import { useSnackbar } from '@/hooks/useSnackbar';

import { ConfirmedActionRow } from './ConfirmedActionRow';

function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useAccount();
  const { controller: callController } = useCallContext();
  const unsentCount = useAppSelector((state) => selectOutboxEntries(state).length);

  return (
    <ConfirmedActionRow
      icon="logout"
      title={t('settings.signOut.action')}
      dialog={{
        title: t('settings.signOut.title'),
        message: t('settings.signOut.message'),
        confirmLabel: t('settings.signOut.action'),
      }}
      onConfirm={() => {
        callController.endCall();
        return signOut();
      }}
    >
      {unsentCount > 0 && (
        <InlineAlert
          icon="warning"
          className="mt-2"
          message={t('settings.signOut.unsent', { count: unsentCount })}
        />
      )}
    </ConfirmedActionRow>
  );
}

function OtherDevicesRow() {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const [deleteOtherSessions] = useDeleteOtherSessionsMutation();

  return (
    <ConfirmedActionRow
      icon="devices"
      title={t('settings.otherDevices.action')}
      dialog={{
        title: t('settings.otherDevices.title'),
        message: t('settings.otherDevices.message'),
        confirmLabel: t('settings.otherDevices.confirm'),
      }}
      onConfirm={async () => {
        await deleteOtherSessions().unwrap();
        showSnackbar({ icon: 'check-circle', message: t('settings.otherDevices.done') });
      }}
    />
  );
}

function DeleteAccountRow() {
  const { t } = useTranslation();
  const { deleteAccount } = useAccount();

  return (
    <ConfirmedActionRow
      isDestructive
      icon="delete-forever"
      title={t('settings.deleteAccount.action')}
      dialog={{
        title: t('settings.deleteAccount.title'),
        message: t('settings.deleteAccount.message'),
        confirmLabel: t('settings.deleteAccount.action'),
      }}
      onConfirm={deleteAccount}
    >
      <View className="mt-2 gap-3">
        <ConsequenceRow icon="delete-outline" text={t('settings.deleteAccount.removed')} />
        <ConsequenceRow icon="chat-bubble-outline" text={t('settings.deleteAccount.retained')} />
        <ConsequenceRow icon="people-outline" text={t('settings.deleteAccount.groups')} />
      </View>
    </ConfirmedActionRow>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const { state } = useAccount();

  return (
    <ListSection title={t('settings.sections.account')}>
      {state.status === 'signedIn' && (
        <ListItem accessible icon="mail" title={t('settings.email')} value={state.account.email} />
      )}
      <SignOutRow />
      <OtherDevicesRow />
      <DeleteAccountRow />
    </ListSection>
  );
}
