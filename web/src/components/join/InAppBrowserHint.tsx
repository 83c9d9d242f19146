import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/ui/InlineAlert';
import { useCopyText } from '@/hooks/useCopyText';
import { detectInAppBrowser } from '@/utils/inAppBrowser';

export function InAppBrowserHint() {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const appId = detectInAppBrowser(navigator.userAgent);
  if (!appId) return null;

  return (
    <InlineAlert
      tone="neutral"
      title={t(`join.inAppBrowser.title.${appId}`)}
      message={t('join.inAppBrowser.message')}
      className="mb-3"
    >
      <button
        type="button"
        className="text-link touch-target mt-1.5 font-semibold no-underline"
        onClick={() => copyText(location.href, t('join.inAppBrowser.copied'))}
      >
        {t('join.inAppBrowser.copy')}
      </button>
    </InlineAlert>
  );
}
