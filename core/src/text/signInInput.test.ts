import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../i18n/bundledTables';
import { createI18n } from '../i18n/createI18n';
import {
  getEmailRules,
  getSignInCodeRules,
  normalizeEmail,
  normalizeSignInCode,
} from './signInInput';

const { t } = createI18n('en', BUNDLED_TABLES);

test.each([
  ' Ken@Example.COM\n',
  'ｋｅｎ＠ｅｘａｍｐｌｅ．ｃｏｍ\u3000',
  'ken@example。com',
  '\u202aken@example.com\u202c',
])('accepts %j as ken@example.com', (value) => {
  expect(normalizeEmail(value)).toBe('ken@example.com');
  expect(getEmailRules(t).validate(value)).toBeUndefined();
});

test('asks for an email address when the field is empty', () => {
  expect(getEmailRules(t).validate('\u3000')).toBe('Enter your email address.');
});

test.each(['ken', 'ken@example', 'ken@example..com', 'k en@example.com', 'ken@@example.com'])(
  'rejects the email address %j',
  (value) => {
    expect(getEmailRules(t).validate(value)).toContain('doesn’t look like an email address');
  },
);

test.each(['082917', ' 082 917\n', '082-917', '０８２ー９１７', '\u200b082917'])(
  'accepts %j as the code 082917',
  (value) => {
    expect(normalizeSignInCode(value)).toBe('082917');
    expect(getSignInCodeRules(t).validate(value)).toBeUndefined();
  },
);

test.each(['', '48291', '4829170', '48291O'])('rejects the code %j', (value) => {
  expect(getSignInCodeRules(t).validate(value)).toBe('Enter the 6-digit code from the email.');
});
