import clsx from 'clsx';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';

import illustrationUrl from '@/assets/state-illustration.png';

import type { TextContent } from './textContent';
import { TONE_CLASSES, type Tone } from './tones';

interface EmptyStateViewProps {
  icon: IconType;
  tone?: Tone;
  title: TextContent;
  /** `h1` when the view is the whole page. */
  titleElement?: 'h1' | 'h2' | 'h3';
  description?: TextContent;
  /** At most two actions. */
  children?: ReactNode;
}

export function EmptyStateView({
  icon: Icon,
  tone = 'primary',
  title,
  titleElement: Title = 'h2',
  description,
  children,
}: EmptyStateViewProps) {
  return (
    <div className="m-auto flex w-full max-w-form flex-col items-center px-3 py-8 text-center">
      <div aria-hidden className="relative">
        <img src={illustrationUrl} alt="" width={168} height={132} />
        <div
          className={clsx(
            'absolute left-[70px] top-11 flex h-[52px] w-20 items-center justify-center rounded-[22px]',
            TONE_CLASSES[tone],
          )}
        >
          <span className="absolute -bottom-2.5 left-2.5 size-5 bg-[inherit] [clip-path:polygon(10%_0,100%_45%,0_100%)]" />
          <Icon size={30} />
        </div>
      </div>
      <Title className="mt-5 text-balance text-headlineSmall tracking-tight">{title}</Title>
      {description && <p className="mt-2 text-balance text-textMuted">{description}</p>}
      {children && (
        <div className="mt-6 flex min-w-[min(240px,100%)] flex-col gap-2">{children}</div>
      )}
    </div>
  );
}
