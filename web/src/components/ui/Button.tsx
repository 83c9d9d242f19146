import clsx from 'clsx';
import type { ComponentProps, MouseEvent } from 'react';
import type { IconType } from 'react-icons';

import { Anchor, type AnchorProps } from './Anchor';
import { Spinner } from './Spinner';

const VARIANT_CLASSES = {
  filled: 'bg-primaryFill text-textOnFill',
  tonal: 'bg-primaryContainer text-primaryForeground',
  neutral: 'bg-neutralContainer text-textPrimary',
  destructive: 'bg-errorFill text-textOnFill',
  text: 'text-primaryForeground hover:bg-primaryContainer',
  destructiveText: 'text-errorForeground hover:bg-errorContainer',
};

type ButtonVariant = keyof typeof VARIANT_CLASSES;

interface ButtonAppearance {
  label: string;
  icon?: IconType;
  variant?: ButtonVariant;
  isCompact?: boolean;
}

function getButtonClasses(variant: ButtonVariant = 'filled', isCompact = false): string {
  const isTextOnly = variant === 'text' || variant === 'destructiveText';
  return clsx(
    'pressable relative inline-flex items-center justify-center rounded-full border border-transparent py-1 text-center',
    'disabled:bg-neutralContainer disabled:text-textMuted',
    VARIANT_CLASSES[variant],
    !isTextOnly && 'hover:brightness-95',
    isCompact
      ? 'touch-target min-h-10 shrink-0 px-4 text-bodyMedium font-semibold'
      : ['px-6 text-titleMedium', isTextOnly ? 'min-h-12' : 'min-h-[52px]'],
  );
}

function ButtonContent({ label, icon: Icon, isHidden }: ButtonAppearance & { isHidden?: boolean }) {
  return (
    <span className={clsx('flex items-center gap-2', isHidden && 'opacity-0')}>
      {Icon && <Icon aria-hidden size={20} />}
      <span>{label}</span>
    </span>
  );
}

interface ButtonProps extends ButtonAppearance, Omit<ComponentProps<'button'>, 'children'> {
  /** Shows a spinner and ignores activation. Unlike `disabled`, it keeps the keyboard focus. */
  isPending?: boolean;
}

function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

export function Button({
  label,
  icon,
  variant,
  isCompact,
  isPending,
  className,
  onClick,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-disabled={isPending}
      aria-busy={isPending}
      className={clsx(getButtonClasses(variant, isCompact), className)}
      onClick={isPending ? ignoreClick : onClick}
      {...buttonProps}
    >
      <ButtonContent label={label} icon={icon} isHidden={isPending} />
      {isPending && (
        <span className="absolute">
          <Spinner />
        </span>
      )}
    </button>
  );
}

export function LinkButton({
  label,
  icon,
  variant,
  isCompact,
  className,
  ...anchorProps
}: ButtonAppearance & Omit<AnchorProps, 'children'>) {
  return (
    <Anchor className={clsx(getButtonClasses(variant, isCompact), className)} {...anchorProps}>
      <ButtonContent label={label} icon={icon} />
    </Anchor>
  );
}
