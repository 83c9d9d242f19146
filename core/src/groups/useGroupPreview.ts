import { useTranslation } from 'react-i18next';

import type { GroupData } from '../api/generated';
import { selectDraft } from '../drafts/draftsSlice';
import { type OutboxEntry, selectOutboxEntries } from '../outbox/outboxSlice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/reducer';
import { getGroupPreview, type GroupPreview } from './preview';

/** The group's first failed message, or else its last queued one. */
function selectUnsentEntry(state: RootState, groupId: string): OutboxEntry | undefined {
  const entries = selectOutboxEntries(state).filter((entry) => entry.groupId === groupId);
  return entries.find((entry) => entry.error) ?? entries.at(-1);
}

export function useGroupPreview(group: GroupData): GroupPreview {
  const { t } = useTranslation();
  const draft = useAppSelector((state) => selectDraft(state, group.id));
  const unsentEntry = useAppSelector((state) => selectUnsentEntry(state, group.id));
  return getGroupPreview(t, { group, draft, unsentEntry });
}
