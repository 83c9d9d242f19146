import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/ui/Button';

/** `path` is the link's path without its leading slash. */
export function OpenInAppRow({ path }: { path: string }) {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap items-center justify-between border-t pt-2 [&:not(:last-child)]:mb-3">
      <p className="text-bodyMedium text-textMuted">{t('join.app.prompt')}</p>
      <LinkButton
        href={`engawa://${path}`}
        label={t('join.app.open')}
        variant="text"
        isCompact
        className="-me-4"
      />
    </div>
  );
}
