import type { ReportStatus } from '@engawa/core/api/generated';
import { REPORT_REASONS } from '@engawa/core/moderation/reports';

import type { ReportFilter } from '@/services/operatorApi';

export const REPORT_STATUSES: ReportStatus[] = ['open', 'reviewed', 'actioned'];

/** The list and the report that the inbox shows. It is stored in the URL. */
export interface InboxLocation extends ReportFilter {
  reportId?: string;
}

export function parseInboxLocation(parameters: URLSearchParams): InboxLocation {
  return {
    status: REPORT_STATUSES.find((status) => status === parameters.get('status')) ?? 'open',
    reason: REPORT_REASONS.find((reason) => reason === parameters.get('reason')),
    reportId: parameters.get('report') || undefined,
  };
}

export function buildInboxPath({ status, reason, reportId }: InboxLocation): string {
  const parameters = new URLSearchParams({
    status,
    ...(reason && { reason }),
    ...(reportId && { report: reportId }),
  });
  return `/operator?${parameters}`;
}
