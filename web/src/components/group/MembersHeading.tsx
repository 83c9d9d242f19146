import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useTranslation } from 'react-i18next';

export function MembersHeading({ memberCount }: { memberCount: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <h2 className="flex gap-2 text-titleMedium">
      <span>{t('members.title')}</span>
      <span className="font-normal text-textMuted">{memberCount.toLocaleString(language)}</span>
    </h2>
  );
}
