import type { GroupData, InviteData } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useInvite } from '@engawa/core/invites/useInvite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { useSnackbar } from '@/hooks/useSnackbar';

import { ExpiredInvite } from './ExpiredInvite';
import { InviteCard } from './InviteCard';

interface InviteLoaderProps {
  group: GroupData;
  children: (invite: InviteData) => ReactNode;
}

/** Renders the group's active invite, or else its loading, failed, expired or read-only state. */
export function InviteLoader({ group, children }: InviteLoaderProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { showSnackbar } = useSnackbar();
  const { invite, isExpired, error, refetchInvite } = useInvite(group.id, () =>
    showSnackbar({ icon: 'autorenew', message: t('invites.replaced') }),
  );

  if (group.isReadOnly) {
    return (
      <EmptyStateView
        icon="lock"
        tone="neutral"
        title={t('invites.readOnly')}
        message={t('errors.group_read_only')}
      />
    );
  }
  if (invite) {
    return isExpired ? <ExpiredInvite group={group} /> : children(invite);
  }
  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      {error && (
        <InlineAlert
          icon="cloud-off"
          title={t('invites.loadFailed')}
          message={getErrorText(error)}
          action={{ label: t('common.retry'), onPress: refetchInvite }}
        />
      )}
      <InviteCard groupName={group.name} isLoading={!error} />
    </ScrollView>
  );
}
