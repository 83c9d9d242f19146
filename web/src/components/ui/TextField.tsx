import { countFieldCharacters, TEXT_FIELDS, type TextFieldName } from '@engawa/core/text/fields';
import clsx from 'clsx';
import {
  useId,
  type ChangeEvent,
  type InputHTMLAttributes,
  type KeyboardEvent,
  type RefCallback,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { MdError } from 'react-icons/md';

import { isImeKeyEvent } from '@/utils/keyboard';

import type { TextContent } from './textContent';

type FieldElement = HTMLInputElement | HTMLTextAreaElement;

interface CountedValue {
  fieldName: TextFieldName;
  value: string;
}

function CharacterCounter({ id, fieldName, value }: CountedValue & { id: string }) {
  const { t } = useTranslation();
  const length = countFieldCharacters(fieldName, value);
  const { maxLength } = TEXT_FIELDS[fieldName];
  return (
    <span
      className={clsx(
        'relative shrink-0 text-labelMedium tabular-nums',
        length > maxLength ? 'text-errorForeground' : 'font-normal text-textMuted',
      )}
    >
      <span aria-hidden translate="no">{`${length}/${maxLength}`}</span>
      <span id={id} className="sr-only">
        {t('common.characterCounter', { length, maxLength })}
      </span>
    </span>
  );
}

function preventImeSubmit(event: KeyboardEvent): void {
  if (event.key === 'Enter' && isImeKeyEvent(event)) event.preventDefault();
}

interface TextFieldProps extends Omit<InputHTMLAttributes<FieldElement>, 'onChange' | 'onKeyDown'> {
  label: string;
  isOptional?: boolean;
  isMultiline?: boolean;
  icon?: IconType;
  counter?: CountedValue;
  hint?: string;
  /** Replaces the hint and marks the field as invalid. */
  error?: TextContent;
  inputClassName?: string;
  ref?: RefCallback<FieldElement>;
  onChange: (event: ChangeEvent<FieldElement>) => unknown;
}

/** Accepts the props of react-hook-form's `register`. */
export function TextField({
  label,
  isOptional,
  isMultiline,
  icon: Icon,
  counter,
  hint,
  error,
  className,
  inputClassName,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const inputId = useId();
  const counterId = useId();
  const messageId = useId();
  const controlProps = {
    id: inputId,
    dir: 'auto',
    'aria-invalid': Boolean(error),
    'aria-describedby': counter ? `${messageId} ${counterId}` : messageId,
    className: clsx(
      'block min-h-[52px] w-full resize-none rounded-field border bg-backgroundElevated p-3.5 outline-offset-[-2px]',
      'caret-primaryForeground placeholder:text-textMuted',
      error
        ? 'border-errorForeground pr-11 outline outline-2 outline-errorForeground'
        : 'border-controlOutline',
      Icon && 'pl-[46px]',
      inputClassName,
    ),
    ...inputProps,
  };

  return (
    <div className={className}>
      <div className="mb-1.5 flex items-end justify-between gap-3">
        <label htmlFor={inputId} className="flex flex-wrap gap-x-1 text-labelMedium">
          <span>{label}</span>
          {isOptional && <span className="font-normal text-textMuted">{t('common.optional')}</span>}
        </label>
        {counter && <CharacterCounter id={counterId} {...counter} />}
      </div>
      <div className="relative [&>svg]:pointer-events-none [&>svg]:absolute [&>svg]:top-[15px]">
        {isMultiline ? (
          <textarea rows={3} translate="no" {...controlProps} />
        ) : (
          <input onKeyDown={preventImeSubmit} {...controlProps} />
        )}
        {Icon && <Icon aria-hidden size={22} className="left-3.5 text-textMuted" />}
        {error && <MdError aria-hidden size={22} className="right-3.5 text-errorForeground" />}
      </div>
      <div id={messageId} className="text-pretty text-bodyMedium">
        {error && (
          <p role="alert" className="mt-1.5 animate-fade text-errorForeground">
            {error}
          </p>
        )}
        {!error && hint && <p className="mt-1.5 text-textMuted">{hint}</p>}
      </div>
    </div>
  );
}
