import type { TransferData } from '@engawa/core/api/generated';
import { formatCallDuration } from '@engawa/core/i18n/durations';
import { useTranslation } from 'react-i18next';
import { MdCheck, MdLinkOff, MdLock, MdTimerOff } from 'react-icons/md';

import { CopyLinkRow } from '@/components/invites/CopyLinkRow';
import { QrCodePanel } from '@/components/invites/QrCodePanel';
import { OpenInAppRow } from '@/components/join/OpenInAppRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { closeEnclosingDialog } from '@/components/ui/Dialog';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { useTransferLink, type TransferOutcome } from '@/hooks/useTransferLink';

const OUTCOME_APPEARANCES = {
  used: { icon: MdCheck, tone: 'positive' },
  expired: { icon: MdTimerOff, tone: 'neutral' },
  cancelled: { icon: MdLinkOff, tone: 'neutral' },
} as const;

function OutcomeView({ outcome, onRenew }: { outcome: TransferOutcome; onRenew: () => void }) {
  const { t } = useTranslation();
  return (
    <div role="alert">
      <EmptyStateView
        {...OUTCOME_APPEARANCES[outcome]}
        titleElement="h3"
        title={t(`transfers.outcome.${outcome}.title`)}
        description={t(`transfers.outcome.${outcome}.message`)}
      >
        {outcome === 'used' ? (
          <Button
            autoFocus
            variant="tonal"
            label={t('common.close')}
            onClick={closeEnclosingDialog}
          />
        ) : (
          <Button autoFocus label={t('invites.expired.action')} onClick={onRenew} />
        )}
      </EmptyStateView>
    </div>
  );
}

export function TransferLinkView({
  transfer,
  onRenew,
}: {
  transfer: TransferData;
  onRenew: () => void;
}) {
  const { t } = useTranslation();
  const link = useTransferLink(transfer);
  if (link.outcome) return <OutcomeView outcome={link.outcome} onRenew={onRenew} />;

  return (
    <div className="flex flex-col gap-3">
      <p className="text-bodyMedium text-textMuted">{t('transfers.instructions')}</p>
      <Card>
        <QrCodePanel
          url={transfer.url}
          label={t('transfers.qrCodeLabel')}
          expiry={
            <span role="timer" className="tabular-nums">
              {t('transfers.remaining', { time: formatCallDuration(link.remainingSeconds) })}
            </span>
          }
        />
      </Card>
      <CopyLinkRow url={transfer.url} />
      <InlineAlert tone="neutral" icon={MdLock} message={t('transfers.warning')} />
      {link.cancelError && (
        <ErrorAlert title={t('transfers.cancelFailed')} error={link.cancelError} />
      )}
      <Button
        isCompact
        variant="destructiveText"
        icon={MdLinkOff}
        label={t('transfers.cancel')}
        isPending={link.isCancelling}
        onClick={link.cancelLink}
      />
      <OpenInAppRow path={`t/${transfer.token}`} />
    </div>
  );
}
