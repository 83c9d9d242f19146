import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { ProfileData } from '../api/generated';
import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { listMemberActions } from './memberActions';
import { buildMemberList, filterMembers, formatMemberLabels, type MemberEntry } from './memberList';

const { t } = createI18n('en', BUNDLED_TABLES);
const VIEWER = { ownProfileId: 'Mia', blockedIds: new Set(['Sam']), language: 'en' } as const;

function buildProfile(displayName: string, fields: Partial<ProfileData> = {}): ProfileData {
  return {
    id: displayName,
    groupId: 'group',
    displayName,
    avatarUrl: null,
    role: 'member',
    status: 'active',
    isMember: true,
    isGuest: false,
    isDeleted: false,
    revision: 1,
    joinedAt: '2027-01-12T00:00:00Z',
    ...fields,
  };
}

function buildEntry(name: string, fields: Partial<MemberEntry> = {}): MemberEntry {
  return { profile: buildProfile(name), isSelf: false, isBlocked: false, ...fields };
}

function listNames(members: MemberEntry[]) {
  return members.map(({ profile }) => profile.displayName);
}

describe('buildMemberList', () => {
  test('orders the creator, the viewer, then the others alphabetically', () => {
    const others = ['Tom', 'Mia', 'bea', 'Álex'].map((name) => buildProfile(name));
    const members = buildMemberList([...others, buildProfile('Zoe', { role: 'creator' })], VIEWER);

    expect(listNames(members)).toEqual(['Zoe', 'Mia', 'Álex', 'bea', 'Tom']);
  });

  test('omits former members', () => {
    const formerProfile = buildProfile('Tom', { status: 'left', isMember: false });

    expect(buildMemberList([formerProfile], VIEWER)).toEqual([]);
  });

  test('marks only the blocked members', () => {
    const members = buildMemberList([buildProfile('Sam'), buildProfile('Tom')], VIEWER);

    expect(members.map((member) => member.isBlocked)).toEqual([true, false]);
  });
});

describe('filterMembers', () => {
  const members = ['Lucía', '山田 太郎', 'ケン'].map((name) => buildEntry(name));

  test.each([
    [' LUCIA ', ['Lucía']],
    ['ｃｉ', ['Lucía']],
    ['山田太郎', ['山田 太郎']],
    ['ｹﾝ', ['ケン']],
    ['ゲン', []],
    ['.*', []],
    ['\u3000', ['Lucía', '山田 太郎', 'ケン']],
  ])('the query %j matches %j', (query, expectedNames) => {
    expect(listNames(filterMembers(members, query))).toEqual(expectedNames);
  });

  test('any name is found when it is typed with surrounding spaces', () => {
    const property = fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (name) => {
      expect(listNames(filterMembers([buildEntry(name)], ` ${name} `))).toEqual([name]);
    });
    fc.assert(property, { seed: 1 });
  });
});

test('formatMemberLabels joins the labels that apply', () => {
  const profile = buildProfile('Ken', { role: 'creator' });

  expect(formatMemberLabels(t, { profile, isSelf: true, isBlocked: false })).toBe('You · Creator');
});

test.each([
  ['member', {}, ['report', 'block']],
  ['member', { isBlocked: true }, ['report', 'unblock']],
  ['creator', {}, ['report', 'block', 'remove', 'ban']],
  ['creator', { isSelf: true }, []],
] as const)('listMemberActions for a %s viewing %j is %j', (role, fields, expectedActions) => {
  expect(listMemberActions(buildEntry('Sam', fields), role)).toEqual(expectedActions);
});
