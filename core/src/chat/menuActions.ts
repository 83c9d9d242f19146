import type { GroupData } from '../api/generated';
import { LIMITS } from '../api/limits.generated';
import type { MessageRow } from './rows';

/** The actions of the message menu, in its three sections. */
const MENU_SECTIONS = [
  ['reply', 'edit', 'copy', 'readBy', 'reactions'],
  ['report', 'block'],
  ['delete', 'remove', 'ban'],
] as const;

export type MenuAction = (typeof MENU_SECTIONS)[number][number];

export interface MessageMenu {
  canReact: boolean;
  /** The non-empty sections. */
  sections: MenuAction[][];
}

/** `serverTimeMs` is the device's time plus `selectClockOffset`. */
export function buildMessageMenu(
  { message, sender, isOwn }: Pick<MessageRow, 'message' | 'sender' | 'isOwn'>,
  group: Pick<GroupData, 'currentProfile' | 'isReadOnly'>,
  serverTimeMs: number,
): MessageMenu {
  const exists = !message.deletedAt;
  const isWritable = exists && !group.isReadOnly;
  const isCreator = group.currentProfile.role === 'creator';
  const ageMs = serverTimeMs - Date.parse(message.createdAt);
  const isOtherPerson = !isOwn && sender !== undefined && !sender.isDeleted;
  const isAllowed: Record<MenuAction, boolean> = {
    reply: isWritable,
    edit: isWritable && isOwn && ageMs <= LIMITS.editWindowSeconds * 1000,
    copy: message.body !== '',
    readBy: exists,
    reactions: message.reactions.length > 0,
    report: exists && !isOwn,
    block: isOtherPerson,
    delete: exists && (isOwn || isCreator),
    remove: isCreator && isOtherPerson && sender.isMember,
    ban: isCreator && isOtherPerson && sender.status !== 'banned',
  };
  const sections = MENU_SECTIONS.map((section) => section.filter((action) => isAllowed[action]));
  return { canReact: isWritable, sections: sections.filter((section) => section.length > 0) };
}
