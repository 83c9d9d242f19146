import { getLegalLanguage } from '@engawa/core/i18n/languages';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RichText } from '@/components/ui/RichText';

const LEGAL_DOCUMENTS = ['terms', 'privacy', 'support'] as const;

interface LegalLinkProps {
  documentName: (typeof LEGAL_DOCUMENTS)[number];
  className?: string;
  children?: ReactNode;
}

/** Opens in a new tab, so that a form keeps its input. */
function LegalLink({ documentName, className, children }: LegalLinkProps) {
  const legalLanguage = getLegalLanguage(useLanguage());
  return (
    <a
      href={`/legal/${documentName}/${legalLanguage}`}
      hrefLang={legalLanguage}
      target="_blank"
      rel="noreferrer"
      className={clsx('text-link', className)}
    >
      {children}
    </a>
  );
}

const CONSENT_LINKS = {
  terms: <LegalLink documentName="terms" />,
  privacy: <LegalLink documentName="privacy" />,
};

function LegalLanguageNote() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    getLegalLanguage(language) !== language && (
      <p className="mt-1.5">{t('legal.availableLanguages')}</p>
    )
  );
}

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <>
      <ul className="flex flex-wrap justify-center">
        {LEGAL_DOCUMENTS.map((documentName) => (
          <li key={documentName} className="before:px-1.5 before:content-['·'] first:before:hidden">
            <LegalLink documentName={documentName} className="touch-target">
              {t(`legal.links.${documentName}`)}
            </LegalLink>
          </li>
        ))}
      </ul>
      <LegalLanguageNote />
    </>
  );
}

/** `markup` links to the documents with the tags `<terms>` and `<privacy>`. */
export function LegalConsent({ markup }: { markup: string }) {
  return (
    <>
      <p className="text-balance">
        <RichText markup={markup} components={CONSENT_LINKS} />
      </p>
      <LegalLanguageNote />
    </>
  );
}
