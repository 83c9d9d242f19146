import { useTranslation } from 'react-i18next';

import { GroupProfileCard } from '@/components/join/GroupProfileCard';
import { JoinErrorView } from '@/components/join/JoinErrorView';
import { LinkProgress } from '@/components/join/LinkProgress';
import { FormScreen } from '@/components/layout/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useJoinGroup } from '@/links/useJoinGroup';
import type { StackScreenProps } from '@/navigation/types';

function JoinGroupContent({ token }: { token: string }) {
  const { t } = useTranslation();
  const { result, openGroup, retryJoin } = useJoinGroup(token);
  const header = <TopAppBar title={t('join.phone.title')} navigationIcon="close" />;

  if (result?.status === 'alreadyMember') {
    const { preview, displayName, target } = result;
    return (
      <FormScreen
        isGrouped
        header={header}
        footer={
          <AppButton label={t('join.returning.openChat')} onPress={() => openGroup(target)} />
        }
      >
        <GroupProfileCard
          caption={t('join.returning.caption')}
          groupName={preview.groupName}
          displayName={displayName}
        />
        {preview.description ? <AppText color="textMuted">{preview.description}</AppText> : null}
      </FormScreen>
    );
  }
  if (result?.status === 'failed') {
    const { error, target } = result;
    return (
      <Screen header={header}>
        <JoinErrorView
          error={error}
          onOpenGroup={target && (() => openGroup(target))}
          onRetry={retryJoin}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <LinkProgress message={t('join.phone.joining')} />
    </Screen>
  );
}

/** The key resets the state when a second link arrives while this screen is open. */
export function JoinGroupScreen({ route }: StackScreenProps<'JoinGroup'>) {
  return <JoinGroupContent key={route.params.token} token={route.params.token} />;
}
