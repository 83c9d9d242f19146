import { selectNameSuggestions } from '@engawa/core/profiles/nameSuggestions';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';

/** The names are offered and never prefilled, because reusing one can link two profiles. */
export function NameSuggestions({ onSelect }: { onSelect: (displayName: string) => void }) {
  const { t } = useTranslation();
  const names = useAppSelector(selectNameSuggestions);
  if (names.length === 0) {
    return null;
  }

  return (
    <View className="gap-2">
      <AppText variant="bodySmall" color="textMuted">
        {t('groups.profile.suggestions')}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {names.map((name) => (
          <AppButton
            key={name}
            isCompact
            variant="neutral"
            label={name}
            className="max-w-full"
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}
