import { expect, test } from 'vitest';

import { buildProfile } from '../tests/factories';
import { listMemberActions } from './memberActions';

const member = { profile: buildProfile(), isSelf: false, isBlocked: false };

test.each([
  ['member', {}, ['report', 'block']],
  ['member', { isBlocked: true }, ['report', 'unblock']],
  ['creator', {}, ['report', 'block', 'remove', 'ban']],
  ['creator', { isSelf: true }, []],
] as const)('listMemberActions for a %s viewing %j is %j', (role, fields, expectedActions) => {
  expect(listMemberActions({ ...member, ...fields }, role)).toEqual(expectedActions);
});
