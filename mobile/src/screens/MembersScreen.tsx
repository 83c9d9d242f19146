import type { GroupData } from '@engawa/core/api/generated';
import { useMemberList } from '@engawa/core/members/useMemberList';
import { useMemberSelection } from '@engawa/core/members/useMemberSelection';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupLoader } from '@/components/groups/GroupLoader';
import { Screen } from '@/components/layout/Screen';
import { MemberFilterField } from '@/components/members/MemberFilterField';
import { MemberListHeader } from '@/components/members/MemberListHeader';
import { MemberRow } from '@/components/members/MemberRow';
import { MembersAppBar } from '@/components/members/MembersAppBar';
import { MemberSheet } from '@/components/members/MemberSheet';
import { ModerationFlow } from '@/components/moderation/ModerationFlow';
import { AppText } from '@/components/ui/AppText';
import { type StackScreenProps, useAppNavigation } from '@/navigation/types';

// By default FlashList scrolls to keep a visible row in place, which hides earlier matches.
const CONTENT_POSITION = { disabled: true };

function MembersView({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { members, hasFilter, query, setQuery } = useMemberList(group.id);
  const selection = useMemberSelection(members);

  function editProfile() {
    selection.closeSheet();
    navigation.navigate('EditProfile', { groupId: group.id });
  }

  return (
    <Screen header={<MembersAppBar group={group} />} hasBottomInset={false}>
      {hasFilter && <MemberFilterField query={query} onChange={setQuery} />}
      <FlashList
        data={members}
        keyExtractor={({ profile }) => profile.id}
        renderItem={({ item }) => <MemberRow member={item} onSelect={selection.selectMember} />}
        ListHeaderComponent={query === '' ? <MemberListHeader group={group} /> : null}
        ListEmptyComponent={
          <AppText color="textMuted" className="p-8 text-center">
            {t('members.filter.noMatches')}
          </AppText>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={{ paddingBottom: insets.bottom + 8 }}
      />
      <MemberSheet
        member={selection.selectedMember}
        viewerRole={group.currentProfile.role}
        onEditProfile={editProfile}
        onRequest={selection.openRequest}
        onClose={selection.closeSheet}
      />
      <ModerationFlow request={selection.request} onClose={selection.closeRequest} />
    </Screen>
  );
}

export function MembersScreen({ route }: StackScreenProps<'Members'>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <MembersView group={group} />}
    </GroupLoader>
  );
}
