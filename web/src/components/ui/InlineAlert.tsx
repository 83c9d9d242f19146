import clsx from 'clsx';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { MdError, MdInfo } from 'react-icons/md';

import type { TextContent } from './textContent';
import { TONE_CLASSES, type Tone } from './tones';

interface InlineAlertProps {
  title?: string;
  message: TextContent;
  /** Screen readers announce the default tone, `error`, when it appears. */
  tone?: Tone;
  icon?: IconType;
  action?: { label: string; onClick: () => void };
  className?: string;
  /** Further elements below the message. */
  children?: ReactNode;
}

export function InlineAlert({
  title,
  message,
  tone = 'error',
  icon: Icon = tone === 'error' ? MdError : MdInfo,
  action,
  className,
  children,
}: InlineAlertProps) {
  return (
    <div
      role={tone === 'error' ? 'alert' : 'note'}
      className={clsx(
        'flex animate-fade flex-wrap items-center justify-end gap-2.5 rounded-field px-3.5 py-3 text-pretty text-start text-bodyMedium',
        TONE_CLASSES[tone],
        className,
      )}
    >
      <div className="flex min-w-0 grow basis-52 gap-2.5">
        <Icon aria-hidden size={20} />
        <div className="min-w-0 grow">
          {title && (
            <p className={clsx('font-semibold', tone === 'neutral' && 'text-textPrimary')}>
              {title}
            </p>
          )}
          <p>{message}</p>
          {children}
        </div>
      </div>
      {action && (
        <button
          type="button"
          className="pressable touch-target min-h-10 shrink-0 rounded-full bg-backgroundElevated px-4 font-semibold"
          onClick={action.onClick}
        >
          {action.label}
        </button>
      )}
    </div>
  );
}
