import { beforeEach, expect, test, vi } from 'vitest';

import { VisibilityTracker } from './VisibilityTracker';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

function listReportedIds(...periods: [visibleIds: string[], durationMs: number][]) {
  const reportedIds: string[] = [];
  const tracker = new VisibilityTracker((messageId) => reportedIds.push(messageId));
  for (const [visibleIds, durationMs] of periods) {
    tracker.setVisibleIds(visibleIds);
    vi.advanceTimersByTime(durationMs);
  }
  return reportedIds;
}

test('a message is not read before 1 second', () => {
  expect(listReportedIds([['a'], 999])).toEqual([]);
});

test('another message that appears does not restart the second', () => {
  expect(listReportedIds([['a'], 500], [['a', 'b'], 500])).toEqual(['a']);
});

test('an interruption restarts the second', () => {
  expect(listReportedIds([['a'], 900], [[], 1], [['a'], 900])).toEqual([]);
});

test('a message is reported once', () => {
  expect(listReportedIds([['a'], 1000], [[], 1], [['a'], 1000])).toEqual(['a']);
});
