import type { ReportCreate, ReportData } from '@engawa/core/api/generated';

import { callApi, type Member } from './clients';

export async function blockMember(blocker: Member, target: Member): Promise<void> {
  await callApi(blocker, 'PUT', `/blocks/${target.profileId}`);
}

export async function removeMember(creator: Member, target: Member): Promise<void> {
  await callApi(creator, 'POST', `/groups/${creator.groupId}/members/${target.profileId}/remove`);
}

export async function banMember(creator: Member, target: Member): Promise<void> {
  await callApi(creator, 'POST', `/groups/${creator.groupId}/members/${target.profileId}/ban`);
}

export function reportMember(
  reporter: Member,
  target: Member,
  fields: Partial<ReportCreate> = {},
): Promise<ReportData> {
  const body: ReportCreate = { targetProfileId: target.profileId, reason: 'spam', ...fields };
  return callApi(reporter, 'POST', '/reports', body);
}
