export function getGroupPath(groupId: string): string {
  return `/g/${groupId}`;
}
