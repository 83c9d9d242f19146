import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ui/StatusBadge';

export function MemberBadge({ isGuest }: { isGuest: boolean }) {
  const { t } = useTranslation();

  return isGuest ? (
    <StatusBadge icon="public" label={t('common.guest')} />
  ) : (
    <StatusBadge icon="smartphone" tone="primary" label={t('common.app')} />
  );
}
