import type { ComponentProps } from 'react';

interface RadioRowProps extends Omit<ComponentProps<'input'>, 'type' | 'className' | 'children'> {
  label: string;
}

/** Rows with the same `name` form a group; put them in a `fieldset` with a `legend`. */
export function RadioRow({ label, ...inputProps }: RadioRowProps) {
  return (
    <label className="pressable flex min-h-[46px] items-center gap-3 py-2">
      <input
        type="radio"
        className="peer size-[22px] shrink-0 cursor-pointer appearance-none rounded-full border-2 border-controlOutline checked:border-[7px] checked:border-primaryFill checked:bg-textOnFill"
        {...inputProps}
      />
      <span className="min-w-0 peer-checked:font-semibold">{label}</span>
    </label>
  );
}
