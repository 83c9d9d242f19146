import type { MessageData, ProfileData } from '../api/generated';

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
