import type { ReactNode } from 'react';

import { LanguageSwitcher } from './LanguageSwitcher';
import { LegalLinks } from './LegalLinks';
import { Logo } from './Logo';

interface PageLayoutProps {
  /** The document title, which can be a group's name. */
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The single-column page of forms and notices. */
export function PageLayout({ title, footer = <LegalLinks />, children }: PageLayoutProps) {
  return (
    <div className="mx-auto box-content flex min-h-dvh max-w-form flex-col px-5">
      <title translate="no">{title}</title>
      <header className="flex min-h-[60px] items-center justify-between gap-3 tablet:mt-8">
        <Logo />
        <LanguageSwitcher />
      </header>
      <main className="flex grow flex-col">{children}</main>
      <footer className="pb-5 pt-8 text-center text-bodySmall text-textMuted">{footer}</footer>
    </div>
  );
}
