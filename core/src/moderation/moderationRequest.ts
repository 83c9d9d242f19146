import type { MessageData, ProfileData } from '../api/generated';

/** An action chosen in a message's menu or a member's sheet, before its confirmation. */
export interface ModerationRequest {
  action: 'report' | 'block' | 'remove' | 'ban';
  profile: ProfileData;
  message?: MessageData;
}
