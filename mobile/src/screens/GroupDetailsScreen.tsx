import type { GroupData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useUpcomingMeeting } from '@engawa/core/meetings/useUpcomingMeeting';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { GroupExitSection } from '@/components/groups/GroupExitSection';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { GroupSummaryCard } from '@/components/groups/GroupSummaryCard';
import { CardScreen } from '@/components/layout/CardScreen';
import { ListItem } from '@/components/lists/ListItem';
import { ListSection } from '@/components/lists/ListSection';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { MuteGroupRow } from '@/components/notifications/MuteGroupRow';
import { type StackScreenProps, useAppNavigation } from '@/navigation/types';

type LinkedScreen =
  | 'Members'
  | 'Invite'
  | 'Meeting'
  | 'GroupMedia'
  | 'EditProfile'
  | 'EditGroup'
  | 'BannedMembers'
  | 'TransferCreator';

function GroupDetails({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatWeekdayDate } = useDateFormats();
  const nextMeeting = useUpcomingMeeting(group.id)?.meeting;

  // `pop` returns to a screen that is already in the stack, such as Members.
  function getLinkProps(screenName: LinkedScreen) {
    return {
      trailingIcon: 'chevron-right',
      onPress: () => navigation.navigate(screenName, { groupId: group.id }, { pop: true }),
    } as const;
  }

  return (
    <CardScreen
      header={<TopAppBar title={t('groups.details.title')} />}
      contentClassName="gap-5 p-4"
    >
      <GroupSummaryCard group={group} />
      {group.isReadOnly && (
        <InlineAlert tone="primary" icon="lock" message={t('errors.group_read_only')} />
      )}
      <ListSection>
        <ListItem icon="group" title={t('members.title')} {...getLinkProps('Members')} />
        {!group.isReadOnly && (
          <ListItem icon="qr-code-2" title={t('invites.title')} {...getLinkProps('Invite')} />
        )}
        <ListItem
          icon="event"
          title={t('groups.details.meeting')}
          value={nextMeeting && formatWeekdayDate(nextMeeting.startsAt)}
          {...getLinkProps('Meeting')}
        />
        <ListItem
          icon="photo-library"
          title={t('groups.details.media')}
          {...getLinkProps('GroupMedia')}
        />
      </ListSection>
      <ListSection title={t('groups.details.ownSection')}>
        <ListItem
          icon="account-circle"
          title={t('groups.profile.edit')}
          value={getProfileName(t, group.currentProfile)}
          {...getLinkProps('EditProfile')}
        />
        <MuteGroupRow groupId={group.id} />
      </ListSection>
      {group.currentProfile.role === 'creator' && (
        <ListSection title={t('groups.details.creatorSection')}>
          <ListItem icon="edit" title={t('groups.edit.title')} {...getLinkProps('EditGroup')} />
          <ListItem
            icon="gavel"
            title={t('moderation.banned.title')}
            {...getLinkProps('BannedMembers')}
          />
          <ListItem
            icon="swap-horiz"
            title={t('groups.transfer.title')}
            {...getLinkProps('TransferCreator')}
          />
        </ListSection>
      )}
      <GroupExitSection group={group} />
    </CardScreen>
  );
}

export function GroupDetailsScreen({ route }: StackScreenProps<'GroupDetails'>) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      {(group) => <GroupDetails group={group} />}
    </GroupLoader>
  );
}
