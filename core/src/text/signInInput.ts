import type { TFunction } from 'i18next';

import { normalizeTypedText, trimWhitespace } from './characters';
import type { FieldRules } from './fields';

// Catches typing mistakes only. The server validates the full address syntax.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(?:\.[^\s@.]+)+$/;
const SIGN_IN_CODE_PATTERN = /^\d{6}$/;
// A Japanese keyboard enters U+30FC or U+2212 for the hyphen key.
const CODE_SEPARATOR_PATTERN = /[\p{White_Space}\p{Pd}\u30fc\u2212]/gu;

export function normalizeEmail(value: string): string {
  // Chinese and Japanese keyboards enter U+3002 for the period key.
  return trimWhitespace(normalizeTypedText(value)).replaceAll('\u3002', '.').toLowerCase();
}

export function normalizeSignInCode(value: string): string {
  return normalizeTypedText(value).replace(CODE_SEPARATOR_PATTERN, '');
}

export function getEmailRules(t: TFunction): FieldRules {
  return {
    validate: (value) => {
      const email = normalizeEmail(value);
      if (email === '') return t('validation.emailRequired');
      return EMAIL_PATTERN.test(email) ? undefined : t('errors.email_invalid');
    },
  };
}

export function getSignInCodeRules(t: TFunction): FieldRules {
  return {
    validate: (value) =>
      SIGN_IN_CODE_PATTERN.test(normalizeSignInCode(value))
        ? undefined
        : t('validation.signInCodeFormat'),
  };
}
