import { useTranslation } from 'react-i18next';
import { MdLink } from 'react-icons/md';

import { Button } from '@/components/ui/Button';
import { useCopyText } from '@/hooks/useCopyText';

export function CopyLinkRow({ url }: { url: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { host, pathname } = new URL(url);
  return (
    <div className="flex items-center gap-2 rounded-card border py-1.5 pe-1.5 ps-3.5">
      <MdLink aria-hidden size={20} className="text-textMuted" />
      <span translate="no" className="min-w-0 grow select-all truncate text-bodyMedium">
        {host + pathname}
      </span>
      <Button
        isCompact
        variant="tonal"
        label={t('invites.copy')}
        aria-label={t('invites.copyLabel')}
        onClick={() => copyText(url, t('invites.copied'))}
      />
    </div>
  );
}
