import type { MessageData, ProfileData } from '../api/generated';

/** An action on a profile that was chosen in a menu or a list, before its confirmation. */
export interface ModerationRequest {
  action: 'report' | 'block' | 'remove' | 'ban' | 'unban';
  profile: ProfileData;
  message?: MessageData;
}
