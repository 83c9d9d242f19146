import type { RsvpAnswer } from '@engawa/core/api/generated';
import { RSVP_ANSWERS } from '@engawa/core/meetings/attendance';
import type { RsvpState } from '@engawa/core/meetings/useRsvp';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { MdCheck } from 'react-icons/md';

import { ErrorAlert } from '@/components/ui/ErrorAlert';

/** A toggle button and not a radio, whose arrow keys would send every answer that they pass. */
function RsvpButton({ answer, rsvp }: { answer: RsvpAnswer; rsvp: RsvpState }) {
  const { t } = useTranslation();
  const isPressed = rsvp.answer === answer;

  return (
    <button
      type="button"
      aria-pressed={isPressed}
      disabled={!rsvp.canAnswer}
      className={clsx(
        'pressable touch-target flex min-h-10 min-w-fit flex-1 items-center justify-center gap-1 rounded-full',
        'border border-transparent px-1.5 text-bodyMedium font-semibold enabled:hover:brightness-95',
        isPressed
          ? [
              'text-textOnFill',
              answer === 'going'
                ? 'bg-positiveFill'
                : 'bg-inverseContainer dark:border-controlOutline',
            ]
          : 'bg-neutralContainer disabled:text-textMuted',
      )}
      onClick={isPressed ? undefined : () => rsvp.setAnswer(answer)}
    >
      {isPressed && <MdCheck aria-hidden size={16} className="animate-fade" />}
      <span>{t(`meetings.answers.${answer}`)}</span>
    </button>
  );
}

export function RsvpSelector({ rsvp }: { rsvp: RsvpState }) {
  const { t } = useTranslation();

  return (
    <fieldset className="min-w-0">
      <legend
        className={clsx('mb-2 text-labelMedium', rsvp.hasStarted && 'font-normal text-textMuted')}
      >
        {rsvp.hasStarted ? t('meetings.closed') : t('meetings.question')}
      </legend>
      <div className="flex flex-wrap gap-2">
        {RSVP_ANSWERS.map((answer) => (
          <RsvpButton key={answer} answer={answer} rsvp={rsvp} />
        ))}
      </div>
      {rsvp.error && (
        <ErrorAlert title={t('meetings.answerFailed')} error={rsvp.error} className="mt-3" />
      )}
    </fieldset>
  );
}
