import type { MembershipEndReason } from '@engawa/core/sync/actions';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { useAppNavigation } from '@/navigation/types';

export function MembershipEndedView({ reason }: { reason: MembershipEndReason }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen header={<TopAppBar title="" onNavigate={() => navigation.popToTop()} />}>
      <EmptyStateView
        icon={reason === 'banned' ? 'block' : 'group-off'}
        tone={reason === 'left' ? 'neutral' : 'error'}
        title={t(`common.membershipEnd.${reason}.title`)}
        message={t(`common.membershipEnd.${reason}.message`)}
      >
        <AppButton label={t('common.membershipEnd.action')} onPress={() => navigation.popToTop()} />
      </EmptyStateView>
    </Screen>
  );
}
