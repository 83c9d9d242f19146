import clsx from 'clsx';

interface SwitchProps {
  /** The accessible name. The row that contains the switch shows the visible label. */
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, disabled, onChange }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      className={clsx(
        'pressable touch-target h-7 w-12 shrink-0 rounded-full p-[3px] disabled:opacity-40',
        isOn ? 'bg-primaryFill' : 'bg-controlOutline',
      )}
      onClick={() => onChange(!isOn)}
    >
      <span
        className={clsx(
          'block size-[22px] rounded-full bg-textOnFill motion-safe:transition-transform',
          isOn && 'translate-x-5',
        )}
      />
    </button>
  );
}
