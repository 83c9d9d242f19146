import type { ListChangesApiArg, MessageData } from '../api/generated';

const RANGE_LENGTH = 50;

/**
 * Read counts are outside the revision, so each synchronization requests those of the messages
 * around `visibleSequence`, or else of the newest ones.
 */
export function getReadCountRange(
  messages: MessageData[],
  visibleSequence?: number,
): Pick<ListChangesApiArg, 'firstSequence' | 'lastSequence'> {
  const visibleIndex = messages.findIndex((message) => message.sequence === visibleSequence);
  const endIndex = visibleIndex < 0 ? messages.length : visibleIndex + RANGE_LENGTH / 2;
  const range = messages.slice(0, Math.max(endIndex, RANGE_LENGTH)).slice(-RANGE_LENGTH);
  return { firstSequence: range[0]?.sequence, lastSequence: range.at(-1)?.sequence };
}
