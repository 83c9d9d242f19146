import { expect, test } from 'vitest';

import type { AttachmentKind } from '../api/generated';
import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { getMessagePreview } from './messagePreview';

const { t } = createI18n('en', BUNDLED_TABLES);
const EMPTY_MESSAGE = { body: '', attachmentKinds: [], deletedAt: null };

test('text is shown on one line, in preference to attachments', () => {
  const body = ' Room B\n\n2nd floor ';

  expect(getMessagePreview(t, { ...EMPTY_MESSAGE, body, attachmentKinds: ['photo'] })).toBe(
    'Room B 2nd floor',
  );
});

test.each<[AttachmentKind[], string]>([
  [['photo'], 'Photo'],
  [['video'], 'Video'],
  [['photo', 'photo', 'photo'], '3 photos'],
  [['video', 'video'], '2 videos'],
  [['video', 'photo', 'photo'], '3 photos and videos'],
])('attachments %j without text are described as "%s"', (attachmentKinds, expected) => {
  expect(getMessagePreview(t, { ...EMPTY_MESSAGE, attachmentKinds })).toBe(expected);
});

test('a deleted message is described as deleted', () => {
  const message = { ...EMPTY_MESSAGE, deletedAt: '2027-04-08T10:00:00Z' };

  expect(getMessagePreview(t, message)).toBe('Deleted message');
});
