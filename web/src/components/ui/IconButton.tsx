import clsx from 'clsx';
import type { ComponentProps } from 'react';
import type { IconType } from 'react-icons';

const VARIANT_CLASSES = {
  plain: 'text-textMuted hover:bg-neutralContainer disabled:opacity-40',
  filled: 'bg-primaryFill text-textOnFill disabled:bg-neutralContainer disabled:text-textMuted',
};

interface IconButtonProps extends Omit<ComponentProps<'button'>, 'children'> {
  /** The accessible name and tooltip. */
  label: string;
  icon: IconType;
  variant?: keyof typeof VARIANT_CLASSES;
  isCompact?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  variant = 'plain',
  isCompact = false,
  className,
  ...buttonProps
}: IconButtonProps) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'pressable touch-target inline-flex shrink-0 items-center justify-center rounded-full',
        isCompact ? 'size-8' : 'size-10',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...buttonProps}
    >
      <Icon aria-hidden size={isCompact ? 20 : 24} />
    </button>
  );
}
