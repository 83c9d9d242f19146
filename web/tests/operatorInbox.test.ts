import { describe, expect, test } from 'vitest';

import { buildInboxPath, parseInboxLocation } from '@/components/operator/inboxLocation';
import { locateReport } from '@/components/operator/reportPosition';

function buildReport(day: number) {
  return { id: `day-${day}`, createdAt: `2027-04-0${day}T00:00:00Z` };
}

describe('locateReport', () => {
  const reports = [5, 3, 1].map(buildReport);

  test('a listed report has a position and adjacent reports', () => {
    const expected = { position: 2, newerId: 'day-5', olderId: 'day-1' };
    expect(locateReport(reports, buildReport(3))).toEqual(expected);
  });

  test('the newest report has no newer one', () => {
    expect(locateReport(reports, buildReport(5))).toEqual({ position: 1, olderId: 'day-3' });
  });

  test('a report that left the list keeps its adjacent reports', () => {
    expect(locateReport(reports, buildReport(4))).toEqual({ newerId: 'day-5', olderId: 'day-3' });
  });
});

describe('the inbox location', () => {
  test('is restored from its path', () => {
    const location = { status: 'reviewed', reason: 'spam', reportId: 'a&b' } as const;
    const { searchParams } = new URL(buildInboxPath(location), 'https://example.com');
    expect(parseInboxLocation(searchParams)).toEqual(location);
  });

  test('ignores unknown values', () => {
    const parameters = new URLSearchParams('status=archived&reason=none&report=');
    expect(parseInboxLocation(parameters)).toEqual({ status: 'open' });
  });
});
