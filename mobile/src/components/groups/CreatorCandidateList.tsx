import type { ProfileData } from '@engawa/core/api/generated';
import { canBecomeCreator } from '@engawa/core/groups/creatorCandidates';
import { useMemberList } from '@engawa/core/members/useMemberList';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { MemberFilterField } from '@/components/members/MemberFilterField';
import { MemberRow } from '@/components/members/MemberRow';
import { AppText } from '@/components/ui/AppText';

interface CreatorCandidateListProps {
  groupId: string;
  onSelect: (profile: ProfileData) => void;
}

export function CreatorCandidateList({ groupId, onSelect }: CreatorCandidateListProps) {
  const { t } = useTranslation();
  const { members, hasFilter, query, setQuery } = useMemberList(groupId);

  return (
    <>
      {hasFilter && <MemberFilterField query={query} onChange={setQuery} />}
      <FlashList
        data={members.filter(({ profile }) => canBecomeCreator(profile))}
        keyExtractor={({ profile }) => profile.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <MemberRow member={item} onSelect={() => onSelect(item.profile)} />
        )}
        ListHeaderComponent={
          <AppText variant="bodyMedium" color="textMuted" className="px-4 pb-2 pt-4">
            {t('groups.transfer.intro')}
          </AppText>
        }
        ListEmptyComponent={
          <AppText className="p-4 text-center">{t('members.filter.noMatches')}</AppText>
        }
      />
    </>
  );
}
