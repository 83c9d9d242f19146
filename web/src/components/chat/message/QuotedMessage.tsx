import clsx from 'clsx';

import { UserText } from '@/components/ui/UserText';

interface QuotedMessageProps {
  title?: string;
  text: string;
  /** Sets the background. */
  className: string;
}

export function QuotedMessage({ title, text, className }: QuotedMessageProps) {
  return (
    <span className={clsx('flex min-w-0 overflow-hidden rounded-quote text-left', className)}>
      <span className="w-[3px] shrink-0 bg-primaryForeground" />
      <span className="flex min-w-0 flex-col px-2.5 py-1 text-labelMedium">
        {title && <UserText className="truncate text-primaryForeground">{title}</UserText>}
        <UserText className="truncate font-normal text-textMuted">{text}</UserText>
      </span>
    </span>
  );
}
