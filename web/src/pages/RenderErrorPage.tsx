import { useTranslation } from 'react-i18next';
import { MdErrorOutline, MdRefresh } from 'react-icons/md';

import { NoticePage } from '@/components/layout/NoticePage';
import { Button } from '@/components/ui/Button';

export default function RenderErrorPage() {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={MdErrorOutline}
      tone="error"
      title={t('common.renderError.title')}
      description={t('common.renderError.message')}
    >
      <Button
        icon={MdRefresh}
        label={t('common.renderError.action')}
        onClick={() => location.reload()}
      />
    </NoticePage>
  );
}
