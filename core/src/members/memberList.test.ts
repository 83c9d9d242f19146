import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { ProfileData } from '../api/generated';
import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { buildProfile } from '../tests/factories';
import { buildMemberList, filterMembers, formatMemberLabels, type MemberEntry } from './memberList';

const { t } = createI18n('en', BUNDLED_TABLES);
const VIEWER = { ownProfileId: 'Mia', blockedIds: new Set(['Sam']), language: 'en' } as const;

function buildNamedProfile(displayName: string, fields: Partial<ProfileData> = {}): ProfileData {
  return buildProfile({ id: displayName, displayName, ...fields });
}

function buildEntry(name: string, fields: Partial<MemberEntry> = {}): MemberEntry {
  return { profile: buildNamedProfile(name), isSelf: false, isBlocked: false, ...fields };
}

function listNames(members: MemberEntry[]) {
  return members.map(({ profile }) => profile.displayName);
}

describe('buildMemberList', () => {
  test('orders the creator, the viewer, then the others alphabetically', () => {
    const others = ['Tom', 'Mia', 'bea', 'Álex'].map((name) => buildNamedProfile(name));
    const members = buildMemberList(
      [...others, buildNamedProfile('Zoe', { role: 'creator' })],
      VIEWER,
    );

    expect(listNames(members)).toEqual(['Zoe', 'Mia', 'Álex', 'bea', 'Tom']);
  });

  test('omits former members', () => {
    const formerProfile = buildNamedProfile('Tom', { status: 'left', isMember: false });

    expect(buildMemberList([formerProfile], VIEWER)).toEqual([]);
  });

  test('marks only the blocked members', () => {
    const members = buildMemberList([buildNamedProfile('Sam'), buildNamedProfile('Tom')], VIEWER);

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
  const profile = buildNamedProfile('Ken', { role: 'creator' });

  expect(formatMemberLabels(t, { profile, isSelf: true, isBlocked: false })).toBe('You · Creator');
});
