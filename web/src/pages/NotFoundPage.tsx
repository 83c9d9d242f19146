import { useTranslation } from 'react-i18next';
import { MdSearchOff } from 'react-icons/md';

import { NoticePage } from '@/components/layout/NoticePage';
import { LinkButton } from '@/components/ui/Button';

export default function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={MdSearchOff}
      title={t('common.notFound.title')}
      description={t('common.notFound.message')}
    >
      <LinkButton to="/" label={t('common.notFound.action')} />
    </NoticePage>
  );
}
