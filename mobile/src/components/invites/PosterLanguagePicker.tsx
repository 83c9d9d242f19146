import { type Language, LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@engawa/core/i18n/languages';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SectionHeader } from '@/components/lists/SectionHeader';
import { AppPressable, getHitSlop } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { SelectionScaleView } from '@/components/ui/SelectionScaleView';
import { playHaptic } from '@/utils/haptics';

const OPTION_HEIGHT = 40;
const OPTION_WIDTH = 88;

interface PosterLanguagePickerProps {
  selectedLanguage: Language;
  onSelect: (language: Language) => void;
}

export function PosterLanguagePicker({ selectedLanguage, onSelect }: PosterLanguagePickerProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // Three equal columns, or fewer with large text.
  const optionStyle = {
    flexGrow: 1,
    flexBasis: OPTION_WIDTH * fontScale,
    minWidth: '30%',
  } as const;

  function selectLanguage(language: Language) {
    playHaptic('selection');
    onSelect(language);
  }

  function renderOption(language: Language) {
    const isSelected = language === selectedLanguage;
    const colorClassName = isSelected
      ? 'border-primaryFill bg-primaryFill'
      : 'border-separatorLine bg-backgroundElevated';

    return (
      <SelectionScaleView key={language} isSelected={isSelected} style={optionStyle}>
        <AppPressable
          role="radio"
          aria-checked={isSelected}
          hitSlop={getHitSlop(OPTION_HEIGHT)}
          className={`items-center justify-center rounded-full border px-2 ${colorClassName}`}
          style={{ minHeight: OPTION_HEIGHT }}
          onPress={() => selectLanguage(language)}
        >
          <AppText
            lang={language}
            accessibilityLanguage={language}
            variant="bodyMedium"
            weight={isSelected ? 'bold' : 'regular'}
            color={isSelected ? 'textOnFill' : 'textPrimary'}
          >
            {NATIVE_LANGUAGE_NAMES[language]}
          </AppText>
        </AppPressable>
      </SelectionScaleView>
    );
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t('invites.poster.language')} />
      <View
        role="radiogroup"
        aria-label={t('invites.poster.language')}
        className="flex-row flex-wrap gap-2"
      >
        {LANGUAGES.map(renderOption)}
      </View>
    </View>
  );
}
