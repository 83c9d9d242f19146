import type { TFunction } from 'i18next';

import type { ReportReason } from '../api/generated';
import { isBlank } from '../text/characters';

export const REPORT_REASONS: ReportReason[] = ['spam', 'harassment', 'sexual', 'violence', 'other'];

/** Returns the text of a reported message, or its attachment count when it has no text. */
export function formatMessageExcerpt(t: TFunction, body: string, attachmentCount: number): string {
  return isBlank(body) ? t('moderation.attachmentCount', { count: attachmentCount }) : body;
}
