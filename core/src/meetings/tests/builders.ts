import type { GroupData, MeetingData, OwnProfileData } from '../../api/generated';

export function buildProfile(id: string, fields: Partial<OwnProfileData> = {}): OwnProfileData {
  return {
    id,
    groupId: 'group',
    displayName: id,
    avatarUrl: null,
    role: 'member',
    status: 'active',
    isMember: true,
    isGuest: false,
    isDeleted: false,
    revision: 1,
    joinedAt: '2027-01-01T00:00:00Z',
    lastReadSequence: 0,
    isMuted: false,
    ...fields,
  };
}

export function buildMeeting(fields: Partial<MeetingData> = {}): MeetingData {
  return {
    id: 'meeting',
    groupId: 'group',
    revision: 1,
    title: 'Spring ladder',
    startsAt: '2027-04-10T05:00:00Z',
    endsAt: null,
    timeZone: 'Asia/Tokyo',
    place: null,
    note: null,
    rsvps: [],
    ...fields,
  };
}

export function buildGroup(fields: Partial<GroupData> = {}): GroupData {
  return {
    id: 'group',
    name: 'Go Club',
    description: null,
    revision: 1,
    memberCount: 2,
    isReadOnly: false,
    createdAt: '2027-01-01T00:00:00Z',
    currentProfile: buildProfile('Mia'),
    lastMessage: null,
    lastMessageSender: null,
    unreadCount: 0,
    meeting: null,
    ...fields,
  };
}
