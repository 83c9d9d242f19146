import type { TFunction } from 'i18next';

import { LIMITS } from '../api/limits.generated';
import type { StringTable } from '../i18n/stringTable';
import { countCodePoints, isBlank, isSingleLine, isStorable, trimWhitespace } from './characters';

interface TextField {
  maxLength: number;
  minLength?: number;
  isMultiline?: boolean;
  preservesWhitespace?: boolean;
  /** The message for a blank value. A field without one is optional. */
  requiredKey?: `validation.${keyof StringTable['validation'] & `${string}Required`}`;
}

export type TextFieldName =
  | 'groupName'
  | 'groupDescription'
  | 'displayName'
  | 'messageBody'
  | 'meetingTitle'
  | 'meetingPlace'
  | 'meetingNote'
  | 'reportDetail'
  | 'searchQuery';

/** The `rules` of a react-hook-form `Controller`, or the options of `register`. */
export interface FieldRules {
  /** Returns the localized error message, or undefined when `value` is valid. */
  validate: (value: string) => string | undefined;
}

export const TEXT_FIELDS: Record<TextFieldName, TextField> = {
  groupName: { maxLength: LIMITS.groupNameLength, requiredKey: 'validation.groupNameRequired' },
  groupDescription: { maxLength: LIMITS.groupDescriptionLength, isMultiline: true },
  displayName: {
    maxLength: LIMITS.displayNameLength,
    requiredKey: 'validation.displayNameRequired',
  },
  // Optional, because a message can consist of attachments only.
  messageBody: {
    maxLength: LIMITS.messageBodyLength,
    isMultiline: true,
    preservesWhitespace: true,
  },
  meetingTitle: {
    maxLength: LIMITS.meetingTitleLength,
    requiredKey: 'validation.meetingTitleRequired',
  },
  meetingPlace: { maxLength: LIMITS.meetingPlaceLength },
  meetingNote: { maxLength: LIMITS.meetingNoteLength, isMultiline: true },
  reportDetail: { maxLength: LIMITS.reportDetailLength, isMultiline: true },
  searchQuery: {
    minLength: LIMITS.searchQueryMinLength,
    maxLength: LIMITS.searchQueryLength,
    requiredKey: 'validation.searchQueryRequired',
  },
};

/** Returns `value` as the server stores it. */
export function normalizeField(fieldName: TextFieldName, value: string): string {
  return TEXT_FIELDS[fieldName].preservesWhitespace ? value : trimWhitespace(value);
}

/** Returns the length that the server compares with the field's `maxLength`. */
export function countFieldCharacters(fieldName: TextFieldName, value: string): number {
  return countCodePoints(normalizeField(fieldName, value));
}

export function getFieldRules(t: TFunction, fieldName: TextFieldName): FieldRules {
  const { minLength = 0, maxLength, isMultiline, requiredKey } = TEXT_FIELDS[fieldName];
  return {
    validate: (value) => {
      const text = normalizeField(fieldName, value);
      const length = countCodePoints(text);
      if (requiredKey && isBlank(text)) return t(requiredKey);
      if (length < minLength) return t('validation.tooShort', { count: minLength });
      if (length > maxLength) {
        return t('validation.tooLong', { count: length - maxLength, maxLength });
      }
      if (!isStorable(text)) return t('validation.unstorableCharacter');
      if (!isMultiline && !isSingleLine(text)) return t('validation.controlCharacter');
      return undefined;
    },
  };
}
