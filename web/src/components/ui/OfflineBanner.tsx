import { useTranslation } from 'react-i18next';
import { MdCloudOff } from 'react-icons/md';

/** Keep it mounted: screen readers announce only changes inside an existing live region. */
export function OfflineBanner({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation();
  return (
    <div aria-live="polite">
      {isVisible && (
        <div className="flex min-h-9 animate-fade items-center justify-center gap-2 bg-inverseContainer px-4 py-1 text-labelMedium text-textOnFill">
          <MdCloudOff aria-hidden size={16} />
          <span className="text-pretty">{t('common.offline')}</span>
        </div>
      )}
    </div>
  );
}
