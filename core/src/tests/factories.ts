import type {
  GroupData,
  MeetingData,
  MessageData,
  OwnProfileData,
  ProfileData,
} from '../api/generated';

const CREATED_AT = '2027-04-08T10:00:00Z';

export function buildProfile(fields: Partial<ProfileData> = {}): ProfileData {
  return {
    id: 'mia',
    groupId: 'group',
    displayName: 'Mia',
    avatarUrl: null,
    role: 'member',
    status: 'active',
    isMember: true,
    isGuest: false,
    isDeleted: false,
    revision: 1,
    joinedAt: CREATED_AT,
    ...fields,
  };
}

export function buildOwnProfile(fields: Partial<OwnProfileData> = {}): OwnProfileData {
  return { ...buildProfile(), lastReadSequence: 0, isMuted: false, ...fields };
}

export function buildMessage(sequence: number, fields: Partial<MessageData> = {}): MessageData {
  return {
    id: `message-${sequence}`,
    groupId: 'group',
    clientId: `client-${sequence}`,
    sequence,
    revision: sequence,
    senderProfileId: 'mia',
    body: `body ${sequence}`,
    replyTo: null,
    attachments: [],
    reactions: [],
    readCount: 0,
    createdAt: CREATED_AT,
    editedAt: null,
    deletedAt: null,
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
    createdAt: CREATED_AT,
    currentProfile: buildOwnProfile(),
    lastMessage: null,
    lastMessageSender: null,
    unreadCount: 0,
    meeting: null,
    ...fields,
  };
}
