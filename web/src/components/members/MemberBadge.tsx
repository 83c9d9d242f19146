import { useTranslation } from 'react-i18next';
import { MdPublic, MdSmartphone } from 'react-icons/md';

import { StatusBadge } from '@/components/ui/StatusBadge';

export function MemberBadge({ isGuest }: { isGuest: boolean }) {
  const { t } = useTranslation();
  return isGuest ? (
    <StatusBadge icon={MdPublic} label={t('common.guest')} />
  ) : (
    <StatusBadge icon={MdSmartphone} tone="primary" label={t('common.app')} />
  );
}
