import { LANGUAGES, NATIVE_LANGUAGE_NAMES, resolveLanguage } from '@engawa/core/i18n/languages';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useTranslation } from 'react-i18next';
import { MdExpandMore, MdLanguage } from 'react-icons/md';

import { useSelectLanguage } from '@/hooks/useSelectLanguage';

/** A transparent native `select` over a label, so that it is as wide as the current language. */
export function LanguageSwitcher({ hasIcon = true }: { hasIcon?: boolean }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const selectLanguage = useSelectLanguage();
  return (
    <div
      translate="no"
      className="relative -me-2 flex min-h-11 items-center gap-1 rounded-field px-2 text-labelMedium text-textMuted outline-2 outline-primaryForeground hover:text-textPrimary has-[:focus-visible]:outline"
    >
      {hasIcon && <MdLanguage aria-hidden size={18} />}
      <span aria-hidden>{NATIVE_LANGUAGE_NAMES[currentLanguage]}</span>
      <MdExpandMore aria-hidden size={18} />
      <select
        aria-label={t('common.language')}
        value={currentLanguage}
        className="absolute inset-0 size-full cursor-pointer appearance-none bg-backgroundElevated text-bodyLarge text-textPrimary opacity-0"
        onChange={(event) => selectLanguage(resolveLanguage([event.target.value]))}
      >
        {LANGUAGES.map((language) => (
          <option key={language} value={language} lang={language}>
            {NATIVE_LANGUAGE_NAMES[language]}
          </option>
        ))}
      </select>
    </div>
  );
}
