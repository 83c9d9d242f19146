import fc from 'fast-check';
import { createFormControl } from 'react-hook-form';
import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import { countFieldCharacters, getFieldRules } from './fields';

const i18n = createI18n('en', BUNDLED_TABLES);
const { t } = i18n;

test.each([
  ['groupName', 50],
  ['groupDescription', 300],
  ['displayName', 30],
  ['messageBody', 4000],
  ['meetingTitle', 100],
  ['meetingPlace', 200],
  ['meetingNote', 1000],
  ['reportDetail', 1000],
  ['searchQuery', 100],
] as const)('%s is limited to %i code points', (fieldName, maxLength) => {
  const { validate } = getFieldRules(t, fieldName);

  expect(validate('👍'.repeat(maxLength))).toBeUndefined();
  expect(validate('👍'.repeat(maxLength + 1))).toContain('Remove 1 character.');
});

test.each([
  ['groupName', '\u3000\u3164', 'Enter a name for the group.'],
  ['displayName', '', 'Enter your name.'],
  ['meetingTitle', '\u200b', 'Enter a title for the meeting.'],
  ['searchQuery', ' 碁 ', 'Enter at least 2 characters.'],
  ['displayName', 'Ken\u202e', 'hidden control characters'],
  ['meetingPlace', 'Room\nB', 'Line breaks'],
  ['messageBody', 'hi \ud83d', 'broken character'],
] as const)('%s rejects %j', (fieldName, value, expected) => {
  expect(getFieldRules(t, fieldName).validate(value)).toContain(expected);
});

test.each([
  ['groupDescription', ''],
  ['meetingNote', 'Line 1\nLine 2'],
  ['searchQuery', '囲碁'],
] as const)('%s accepts %j', (fieldName, value) => {
  expect(getFieldRules(t, fieldName).validate(value)).toBeUndefined();
});

test('counts surrounding whitespace only in a message body', () => {
  expect(countFieldCharacters('displayName', ' Ken\u3000')).toBe(3);
  expect(countFieldCharacters('messageBody', ' Ken\u3000')).toBe(5);
});

test('surrounding whitespace never changes the result for a name', () => {
  const { validate } = getFieldRules(t, 'displayName');
  const whitespace = fc.string({ unit: fc.constantFrom(...' \t\n\u00a0\u3000') });
  const names = fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' });

  fc.assert(
    fc.property(names, whitespace, (name, padding) => {
      expect(validate(padding + name + padding)).toBe(validate(name));
    }),
    { seed: 1 },
  );
});

test('gives react-hook-form a localized error message', async () => {
  const form = createFormControl({ defaultValues: { name: ' ' } });
  form.register('name', getFieldRules(i18n.getFixedT('ja'), 'groupName'));

  await form.trigger();

  expect(form.getFieldState('name').error?.message).toBe('グループ名を入力してください。');
});
