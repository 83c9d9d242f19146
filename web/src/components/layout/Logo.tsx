import { useTranslation } from 'react-i18next';

import logoUrl from '@/assets/logo.svg';

export function Logo() {
  const { t } = useTranslation();
  return (
    <span className="flex shrink-0 items-center gap-2">
      <img src={logoUrl} alt="" width={28} height={28} />
      <span translate="no" className="text-titleLarge tracking-tight">
        {t('common.appName')}
      </span>
    </span>
  );
}
