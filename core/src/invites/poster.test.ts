import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { buildPoster } from './poster';

const token = 'k7Qm2xVb9RtL4nWc8ZpY-_';
const url = `https://engawa.example/i/${token}`;
const invite = { token, url, expiresAt: '2027-04-15T10:40:00Z', isExpired: false };

test.each([8, 11, 12, 14])('a name of %i full-width characters fits on one line', (length) => {
  const name = '碁'.repeat(length);
  const { texts } = buildPoster(createI18n('ja', BUNDLED_TABLES), {
    group: { name, description: null },
    invite,
    language: 'ja',
    now: Date.parse(invite.expiresAt),
  });

  const { style, frame } = texts.find(({ text }) => text === name)!;
  expect(style.fontSize * length).toBeLessThanOrEqual(frame.width);
});
