import { expect, test } from 'vitest';

import { buildMessage, buildProfile } from '../tests/factories';
import { buildMessageMenu } from './menuActions';

const HOUR_MS = 3_600_000;

function listActions({ isOwn = false, role = 'member', ageHours = 0, isReadOnly = false }) {
  const message = buildMessage(1);
  const menu = buildMessageMenu(
    { message, sender: buildProfile(), isOwn },
    { currentProfile: buildProfile({ role }), isReadOnly },
    Date.parse(message.createdAt) + ageHours * HOUR_MS,
  );
  return menu.sections.flat();
}

test('an own message can be edited and deleted, but not reported', () => {
  expect(listActions({ isOwn: true })).toEqual(['reply', 'edit', 'copy', 'readBy', 'delete']);
});

test('an own message cannot be edited after 24 hours', () => {
  expect(listActions({ isOwn: true, ageHours: 24.01 })).not.toContain('edit');
});

test("a member can report and block from another member's message", () => {
  expect(listActions({})).toEqual(['reply', 'copy', 'readBy', 'report', 'block']);
});

test('the creator can also delete, remove and ban', () => {
  expect(listActions({ role: 'creator' }).slice(-3)).toEqual(['delete', 'remove', 'ban']);
});

test('a read-only group allows no reply or edit', () => {
  expect(listActions({ isOwn: true, isReadOnly: true })).toEqual(['copy', 'readBy', 'delete']);
});
