import clsx from 'clsx';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

import { Anchor, type AnchorProps } from './Anchor';
import type { TextContent } from './textContent';

interface ListItemContentProps {
  title: TextContent;
  description?: TextContent;
  icon?: IconType;
  /** An avatar, in place of `icon`. It also makes the title semibold. */
  leading?: ReactElement;
  /** A badge, or in a row without its own action a button or switch. */
  trailing?: ReactElement;
  trailingIcon?: IconType;
  isDestructive?: boolean;
}

function ListItemContent({
  title,
  description,
  icon: Icon,
  leading,
  trailing,
  trailingIcon: TrailingIcon,
  isDestructive,
}: ListItemContentProps) {
  return (
    <>
      {Icon && (
        <Icon
          aria-hidden
          size={22}
          className={isDestructive ? 'text-errorForeground' : 'text-textMuted'}
        />
      )}
      {leading}
      <span className="flex min-w-0 grow flex-col">
        <span className={clsx(leading && 'font-semibold', isDestructive && 'text-errorForeground')}>
          {title}
        </span>
        {description && <span className="text-bodySmall text-textMuted">{description}</span>}
      </span>
      {trailing}
      {TrailingIcon && <TrailingIcon aria-hidden size={20} className="text-textMuted" />}
    </>
  );
}

interface ListItemProps
  extends ListItemContentProps, Pick<AnchorProps, 'to' | 'href' | 'target' | 'className'> {
  /** Removes the horizontal padding, for a row in a container that has its own. */
  isFlush?: boolean;
  onClick?: () => void;
}

/** A row: a link with `to` or `href`, a button with `onClick`, and otherwise static. */
export function ListItem({
  to,
  href,
  target,
  isFlush,
  className,
  onClick,
  ...contentProps
}: ListItemProps) {
  const content = <ListItemContent {...contentProps} />;
  const rowClasses = clsx(
    'flex min-h-[52px] w-full items-center gap-3 py-2 text-start',
    !isFlush && 'px-4',
    className,
  );
  const interactiveClasses = clsx(
    rowClasses,
    'pressable',
    !isFlush &&
      'hover:bg-neutralContainer focus-visible:rounded-card focus-visible:-outline-offset-2',
  );

  if (to !== undefined || href !== undefined) {
    return (
      <Anchor to={to} href={href} target={target} className={interactiveClasses} onClick={onClick}>
        {content}
      </Anchor>
    );
  }
  if (onClick) {
    return (
      <button type="button" className={interactiveClasses} onClick={onClick}>
        {content}
      </button>
    );
  }
  return <div className={rowClasses}>{content}</div>;
}
