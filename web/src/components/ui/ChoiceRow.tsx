import clsx from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { MdCheck } from 'react-icons/md';

interface ChoiceRowProps extends Omit<ComponentProps<'input'>, 'type' | 'children'> {
  label: ReactNode;
  description?: string;
}

const CONTROL_CLASSES =
  'peer size-[22px] shrink-0 cursor-pointer appearance-none border-2 border-controlOutline checked:border-primaryFill';

function ChoiceLabel({
  label,
  description,
  className,
  children,
}: Pick<ChoiceRowProps, 'label' | 'description' | 'className'> & { children: ReactNode }) {
  return (
    <label className={clsx('pressable group flex min-h-[46px] items-center gap-3 py-2', className)}>
      {children}
      <span className="flex min-w-0 flex-col">
        <span className="group-has-[:checked]:font-semibold">{label}</span>
        {description && <span className="text-bodySmall text-textMuted">{description}</span>}
      </span>
    </label>
  );
}

/** Rows with the same `name` form a group; put them in a `fieldset` with a `legend`. */
export function RadioRow({ label, description, className, ...inputProps }: ChoiceRowProps) {
  return (
    <ChoiceLabel label={label} description={description} className={className}>
      <input
        type="radio"
        className={clsx(CONTROL_CLASSES, 'rounded-full checked:border-[7px] checked:bg-textOnFill')}
        {...inputProps}
      />
    </ChoiceLabel>
  );
}

export function CheckboxRow({ label, description, className, ...inputProps }: ChoiceRowProps) {
  return (
    <ChoiceLabel label={label} description={description} className={className}>
      <span className="relative flex items-center justify-center">
        <input
          type="checkbox"
          className={clsx(CONTROL_CLASSES, 'rounded-badge checked:bg-primaryFill')}
          {...inputProps}
        />
        <MdCheck
          aria-hidden
          size={18}
          className="pointer-events-none absolute hidden text-textOnFill peer-checked:block"
        />
      </span>
    </ChoiceLabel>
  );
}
