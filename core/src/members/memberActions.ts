import type { Role } from '../api/generated';
import type { MemberEntry } from './memberList';

export type MemberAction = 'report' | 'block' | 'unblock' | 'remove' | 'ban';

export const CREATOR_ACTIONS: MemberAction[] = ['remove', 'ban'];

/** Returns the actions that every member has on `member`. */
export function listCommonActions({ isSelf, isBlocked }: MemberEntry) {
  return isSelf ? [] : (['report', isBlocked ? 'unblock' : 'block'] as const);
}

export function listMemberActions(member: MemberEntry, viewerRole: Role): MemberAction[] {
  const canModerate = viewerRole === 'creator' && !member.isSelf;
  return [...listCommonActions(member), ...(canModerate ? CREATOR_ACTIONS : [])];
}
