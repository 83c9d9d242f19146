import type { TFunction } from 'i18next';

import type { ProfileData } from '../api/generated';
import type { Language } from '../i18n/languages';
import { foldSearchText } from '../text/searchFolding';

/** A member, and the viewer's relation to them. */
export interface MemberEntry {
  profile: ProfileData;
  isSelf: boolean;
  isBlocked: boolean;
}

interface Viewer {
  ownProfileId: string | undefined;
  blockedIds: ReadonlySet<string>;
  language: Language;
}

function getSortRank({ profile, isSelf }: MemberEntry): number {
  if (profile.role === 'creator') return 0;
  return isSelf ? 1 : 2;
}

/** Returns the current members: the creator, the viewer, then the others by name. */
export function buildMemberList(
  profiles: ProfileData[],
  { ownProfileId, blockedIds, language }: Viewer,
): MemberEntry[] {
  const collator = new Intl.Collator(language);
  return profiles
    .filter((profile) => profile.isMember)
    .map((profile) => ({
      profile,
      isSelf: profile.id === ownProfileId,
      isBlocked: blockedIds.has(profile.id),
    }))
    .sort(
      (a, b) =>
        getSortRank(a) - getSortRank(b) ||
        collator.compare(a.profile.displayName ?? '', b.profile.displayName ?? ''),
    );
}

// Japanese, Chinese and Korean names are written both with and without a space.
function foldName(name: string): string {
  return foldSearchText(name).replace(/\s/g, '');
}

/** Matches any part of a name, ignoring case, character width, Latin accents and spaces. */
export function filterMembers(members: MemberEntry[], query: string): MemberEntry[] {
  const foldedQuery = foldName(query);
  return foldedQuery
    ? members.filter(({ profile }) => foldName(profile.displayName ?? '').includes(foldedQuery))
    : members;
}

/** Returns a text such as "You · Creator", or an empty string when no label applies. */
export function formatMemberLabels(
  t: TFunction,
  { profile, isSelf, isBlocked }: MemberEntry,
): string {
  const labels = [
    isSelf && t('common.you'),
    profile.role === 'creator' && t('common.creator'),
    isBlocked && t('members.blocked'),
  ];
  return labels.filter(Boolean).join(' · ');
}
