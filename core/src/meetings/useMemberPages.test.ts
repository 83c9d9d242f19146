// @vitest-environment jsdom
import { act, renderHook } from '@testing-library/react';
import { expect, test } from 'vitest';

import { buildProfile } from '../tests/factories';
import { useMemberPages } from './useMemberPages';

function renderPages(memberCount: number) {
  const members = Array.from({ length: memberCount }, (_, index) =>
    buildProfile({ id: String(index) }),
  );
  return renderHook(() => useMemberPages(members)).result;
}

test('starts with 12 of 2,000 names', () => {
  expect(renderPages(2000).current.visibleMembers).toHaveLength(12);
});

test('the last page shows the remaining names', () => {
  const pages = renderPages(60);

  act(() => pages.current.showNextPage());

  expect(pages.current.visibleMembers).toHaveLength(60);
  expect(pages.current.nextPageSize).toBe(0);
});
