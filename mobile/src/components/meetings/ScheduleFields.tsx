import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getScheduleRules, type MeetingFormValues } from '@engawa/core/meetings/meetingForm';
import { addDefaultEnd, moveStart } from '@engawa/core/meetings/schedule';
import { useServerTime } from '@engawa/core/meetings/useServerTime';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldLabel } from '@/components/forms/FieldLabel';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { FieldOutline } from '@/components/forms/FieldOutline';
import { AppPressable, getHitSlop } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

import { DateTimeField } from './DateTimeField';

const LABEL_HEIGHT = 18;

function RemoveEndButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <AppPressable
      aria-label={t('meetings.form.removeEndLabel')}
      hitSlop={getHitSlop(LABEL_HEIGHT)}
      onPress={onPress}
    >
      <AppText variant="labelMedium" color="primaryForeground">
        {t('meetings.form.removeEnd')}
      </AppText>
    </AppPressable>
  );
}

export function ScheduleFields({ control }: { control: Control<MeetingFormValues> }) {
  const { t } = useTranslation();
  const { formatMeetingTimeZone } = useDateFormats();
  const timeZone = useWatch({ control, name: 'timeZone' });
  const {
    field: { value: schedule, onChange },
    fieldState: { error },
  } = useController({ control, name: 'schedule', rules: getScheduleRules(t, useServerTime()) });
  const { start, end } = schedule;
  const startError = error?.type === 'start' ? error.message : undefined;
  const endError = error?.type === 'end' ? error.message : undefined;

  return (
    <>
      <View>
        <FieldLabel label={t('meetings.form.start.label')} />
        <DateTimeField
          name="start"
          value={start}
          isInvalid={Boolean(startError)}
          onChange={(newStart) => onChange(moveStart(schedule, newStart))}
        />
        <FieldMessage
          error={startError}
          hint={formatMeetingTimeZone({ startsAt: start, timeZone }) ?? undefined}
        />
      </View>
      <View>
        <FieldLabel
          isOptional
          label={t('meetings.form.end.label')}
          trailing={
            end !== null && <RemoveEndButton onPress={() => onChange({ start, end: null })} />
          }
        />
        {end === null ? (
          <AppPressable onPress={() => onChange(addDefaultEnd(schedule))}>
            <FieldOutline>
              <Icon name="add" size={22} color="primaryForeground" />
              <AppText color="primaryForeground" className="shrink">
                {t('meetings.form.addEnd')}
              </AppText>
            </FieldOutline>
          </AppPressable>
        ) : (
          <DateTimeField
            name="end"
            value={end}
            isInvalid={Boolean(endError)}
            onChange={(newEnd) => onChange({ start, end: newEnd })}
          />
        )}
        <FieldMessage error={endError} />
      </View>
    </>
  );
}
