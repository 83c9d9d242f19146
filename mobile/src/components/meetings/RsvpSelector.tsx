import type { RsvpAnswer } from '@engawa/core/api/generated';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { RSVP_ANSWERS } from '@engawa/core/meetings/attendance';
import type { RsvpState } from '@engawa/core/meetings/useRsvp';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { AppPressable, getHitSlop } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SelectionScaleView } from '@/components/ui/SelectionScaleView';
import { playHaptic } from '@/utils/haptics';

const OPTION_HEIGHT = 40;
/** From this window width at the default text size, every label fits in a third of the row. */
const MIN_WIDTH_FOR_EQUAL_OPTIONS = 390;
const EQUAL_OPTION_STYLE = { flex: 1 };
// A long label widens its option, and large text wraps the row.
const FITTED_OPTION_STYLE = { flexGrow: 1, minWidth: '25%' } as const;

function RsvpOption({ answer, rsvp }: { answer: RsvpAnswer; rsvp: RsvpState }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const style =
    width / fontScale >= MIN_WIDTH_FOR_EQUAL_OPTIONS ? EQUAL_OPTION_STYLE : FITTED_OPTION_STYLE;
  const isSelected = rsvp.answer === answer;
  const selectedClassName =
    answer === 'going' ? 'bg-positiveFill' : 'border border-controlOutline bg-inverseContainer';

  function selectAnswer() {
    if (!isSelected) {
      playHaptic('selection');
      rsvp.setAnswer(answer);
    }
  }

  return (
    <SelectionScaleView isSelected={isSelected} style={style}>
      <AppPressable
        role="radio"
        aria-checked={isSelected}
        disabled={!rsvp.canAnswer}
        hitSlop={getHitSlop(OPTION_HEIGHT)}
        className={`flex-row items-center justify-center gap-1 rounded-full px-1.5 ${isSelected ? selectedClassName : 'bg-neutralContainer'}`}
        style={{ minHeight: OPTION_HEIGHT }}
        onPress={selectAnswer}
      >
        {isSelected && <Icon name="check" size={16} color="textOnFill" />}
        <AppText
          variant="bodyMedium"
          weight="semibold"
          color={isSelected ? 'textOnFill' : 'textPrimary'}
        >
          {t(`meetings.answers.${answer}`)}
        </AppText>
      </AppPressable>
    </SelectionScaleView>
  );
}

export function RsvpSelector({ rsvp }: { rsvp: RsvpState }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  useEffect(() => {
    if (rsvp.error) {
      playHaptic('error');
    }
  }, [rsvp.error]);

  return (
    <View className="gap-3">
      <View
        role="radiogroup"
        aria-label={t('meetings.question')}
        className={`flex-row flex-wrap gap-2 ${rsvp.canAnswer ? '' : 'opacity-60'}`}
      >
        {RSVP_ANSWERS.map((answer) => (
          <RsvpOption key={answer} answer={answer} rsvp={rsvp} />
        ))}
      </View>
      {rsvp.error && (
        <InlineAlert title={t('meetings.answerFailed')} message={getErrorText(rsvp.error)} />
      )}
    </View>
  );
}
