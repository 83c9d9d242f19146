import type { ReportSummaryData } from '@engawa/core/api/generated';

type ListedReport = Pick<ReportSummaryData, 'id' | 'createdAt'>;

/**
 * Locates `current` in `reports`, which are newest first. A report that an action has moved to
 * another list has no `position`, but keeps its adjacent reports.
 */
export function locateReport(reports: ListedReport[], current: ListedReport) {
  const index = reports.findIndex(({ id }) => id === current.id);
  if (index >= 0) {
    return {
      position: index + 1,
      newerId: reports[index - 1]?.id,
      olderId: reports[index + 1]?.id,
    };
  }
  const currentTime = Date.parse(current.createdAt);
  const newerCount = reports.filter(({ createdAt }) => Date.parse(createdAt) > currentTime).length;
  return { newerId: reports[newerCount - 1]?.id, olderId: reports[newerCount]?.id };
}
