import { useMemberList } from '@engawa/core/members/useMemberList';
import { useMemberSelection } from '@engawa/core/members/useMemberSelection';
import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdSearch } from 'react-icons/md';

import { ModerationFlow } from '@/components/moderation/ModerationFlow';
import { Button } from '@/components/ui/Button';
import { LazyBoundary } from '@/components/ui/LazyBoundary';

import { MemberRow } from './MemberRow';

const MemberSheet = lazy(() => import('./MemberSheet'));

const PAGE_SIZE = 100;

/** The container supplies the heading, the horizontal padding and the scrolling. */
export function MemberList({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const { members, hasFilter, query, setQuery } = useMemberList(groupId);
  const selection = useMemberSelection(members);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <div className="flex flex-col">
      {hasFilter && (
        <div className="relative mb-2 mt-1 flex items-center text-textMuted">
          <MdSearch aria-hidden size={20} className="pointer-events-none absolute start-3" />
          <input
            type="search"
            autoComplete="off"
            aria-label={t('members.filter.label')}
            placeholder={t('members.filter.label')}
            value={query}
            className="min-h-11 w-full rounded-full bg-neutralContainer pe-3 ps-10 text-textPrimary -outline-offset-2 placeholder:text-textMuted desktop:min-h-10 desktop:text-bodyMedium"
            onChange={(event) => setQuery(event.target.value)}
          />
        </div>
      )}
      <ul aria-label={t('members.title')} className="-mx-2">
        {members.slice(0, visibleCount).map((member) => (
          <MemberRow key={member.profile.id} member={member} onSelect={selection.selectMember} />
        ))}
      </ul>
      {hasFilter && members.length === 0 && (
        <p role="status" className="py-6 text-center text-bodyMedium text-textMuted">
          {t('members.filter.noMatches')}
        </p>
      )}
      {members.length > visibleCount && (
        <Button
          isCompact
          variant="text"
          label={t('members.showMore')}
          className="my-2"
          onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {selection.selectedMember && (
        <LazyBoundary onClose={selection.closeSheet}>
          <MemberSheet
            member={selection.selectedMember}
            onRequest={selection.openRequest}
            onClose={selection.closeSheet}
          />
        </LazyBoundary>
      )}
      <ModerationFlow request={selection.request} onClose={selection.closeRequest} />
    </div>
  );
}
