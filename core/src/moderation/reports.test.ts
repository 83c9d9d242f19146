import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { formatMessageExcerpt } from './reports';

const { t } = createI18n('en', BUNDLED_TABLES);

test('the excerpt of a message with text is that text, as written', () => {
  expect(formatMessageExcerpt(t, '<b>{{count}}</b>', 2)).toBe('<b>{{count}}</b>');
});

test('the excerpt of a message without visible text is its attachment count', () => {
  expect(formatMessageExcerpt(t, ' \n', 2)).toBe('2 attachments');
});
