import type { ReportCountsData } from '@engawa/core/api/generated';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { MdLogout } from 'react-icons/md';
import { Link } from 'wouter';

import { LanguageSwitcher } from '@/components/layout/LanguageSwitcher';
import { Logo } from '@/components/layout/Logo';
import { IconButton } from '@/components/ui/IconButton';
import { UserText } from '@/components/ui/UserText';

import { buildInboxPath, type InboxLocation, REPORT_STATUSES } from './inboxLocation';
import { STATUS_APPEARANCES } from './statusAppearances';

interface StatusLinksProps {
  location: InboxLocation;
  counts: ReportCountsData | undefined;
}

function StatusLinks({ location, counts }: StatusLinksProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return REPORT_STATUSES.map((status) => {
    const Icon = STATUS_APPEARANCES[status].icon;
    const isCurrent = status === location.status;
    return (
      <Link
        key={status}
        to={buildInboxPath({ status, reason: location.reason })}
        aria-current={isCurrent ? 'page' : undefined}
        className={clsx(
          'pressable flex min-h-11 grow flex-wrap content-center items-center justify-center gap-x-1.5 rounded-field px-1.5 text-bodyMedium',
          'desktop:min-h-10 desktop:grow-0 desktop:gap-x-2.5 desktop:px-3',
          isCurrent
            ? 'bg-primaryContainer font-semibold text-primaryForeground'
            : 'font-medium hover:bg-neutralContainer',
        )}
      >
        <Icon
          aria-hidden
          size={20}
          className={clsx('max-tablet:hidden', !isCurrent && 'text-textMuted')}
        />
        <span className="desktop:grow">{t(`operator.status.${status}.tab`)}</span>
        <span translate="no" className={clsx('tabular-nums', !isCurrent && 'text-textMuted')}>
          {counts?.[status].toLocaleString(language)}
        </span>
      </Link>
    );
  });
}

interface InboxSidebarProps extends StatusLinksProps {
  email: string;
  onSignOut: () => void;
}

/** A side pane from 1100 px, and a top bar with tabs below that. */
export function InboxSidebar({ email, onSignOut, location, counts }: InboxSidebarProps) {
  const { t } = useTranslation();
  return (
    <header
      className={clsx(
        'grid shrink-0 grid-cols-[1fr_auto] border-b bg-backgroundGrouped',
        'desktop:flex desktop:w-56 desktop:flex-col desktop:border-b-0 desktop:border-e',
        location.reportId && 'max-tablet:hidden',
      )}
    >
      <div className="flex min-h-14 items-center gap-x-2 ps-4 desktop:min-h-16 desktop:flex-wrap desktop:ps-5">
        <Logo />
        <span className="text-labelMedium font-normal text-textMuted max-tablet:hidden">
          {t('operator.role')}
        </span>
      </div>
      <nav
        aria-label={t('operator.reports')}
        className="col-span-2 row-start-2 flex px-3 pb-2 desktop:grow desktop:flex-col"
      >
        <p aria-hidden className="px-3 py-2 text-labelMedium text-textMuted max-desktop:hidden">
          {t('operator.reports')}
        </p>
        <StatusLinks location={location} counts={counts} />
      </nav>
      <div className="flex items-center gap-2 desktop:block">
        <div className="flex desktop:px-3 desktop:pb-2">
          <LanguageSwitcher />
        </div>
        <div className="flex items-center gap-2 pe-2.5 desktop:min-h-[73px] desktop:border-t desktop:ps-5">
          <UserText
            title={email}
            className="grow truncate text-bodyMedium text-textMuted max-desktop:hidden"
          >
            {email}
          </UserText>
          <IconButton icon={MdLogout} label={t('operator.signOut.action')} onClick={onSignOut} />
        </div>
      </div>
    </header>
  );
}
