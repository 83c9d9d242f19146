import { useErrorText } from '@engawa/core/i18n/errorText';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { GroupProfileCard } from '@/components/join/GroupProfileCard';
import { LinkErrorView } from '@/components/join/LinkErrorView';
import { LinkProgress } from '@/components/join/LinkProgress';
import { FormScreen } from '@/components/layout/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/lists/Card';
import { ConsequenceRow } from '@/components/lists/ConsequenceRow';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useTransferAcceptance } from '@/links/useTransferAcceptance';
import type { StackScreenProps } from '@/navigation/types';

function AcceptTransferContent({ token }: { token: string }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const transfer = useTransferAcceptance(token);
  const { preview, blockingError, acceptError } = transfer;
  const header = <TopAppBar title={t('join.transfer.title')} navigationIcon="close" />;

  if (blockingError && !transfer.isLoading) {
    const isAlreadyMember = blockingError.code === 'already_member';
    return (
      <Screen header={header}>
        <LinkErrorView
          error={blockingError}
          defaultTitle={acceptError ? t('join.transfer.failed') : t('join.transfer.loadFailed')}
          message={isAlreadyMember ? t('join.transfer.alreadyMember') : undefined}
          onRetry={transfer.retryPreview}
        />
      </Screen>
    );
  }
  if (!preview || transfer.isLoading) {
    return (
      <Screen header={header}>
        <LinkProgress message={t('common.loading')} />
      </Screen>
    );
  }
  return (
    <FormScreen
      isGrouped
      header={header}
      footer={
        <>
          {acceptError && (
            <InlineAlert title={t('join.transfer.failed')} message={getErrorText(acceptError)} />
          )}
          <AppText variant="bodyMedium" color="textMuted" className="pb-1 text-center">
            {t('join.transfer.browsers')}
          </AppText>
          <AppButton
            label={t('join.transfer.submit')}
            isPending={transfer.isAccepting}
            onPress={transfer.acceptTransfer}
          />
        </>
      }
    >
      <GroupProfileCard
        caption={t('join.transfer.caption')}
        groupName={preview.groupName}
        displayName={preview.displayName}
      />
      <Card className="gap-4 p-4">
        <ConsequenceRow icon="forum" text={t('join.transfer.history')} />
        <ConsequenceRow icon="call" text={t('join.transfer.features')} />
      </Card>
    </FormScreen>
  );
}

/** The key resets the state when a second link arrives while this screen is open. */
export function AcceptTransferScreen({ route }: StackScreenProps<'AcceptTransfer'>) {
  return <AcceptTransferContent key={route.params.token} token={route.params.token} />;
}
