import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { useLegalDocuments } from '@/hooks/useLegalDocuments';

export function LegalConsent() {
  const { t } = useTranslation();
  const { openDocument, languageNote } = useLegalDocuments();
  const links = {
    terms: <TextLink variant="bodySmall" onPress={() => openDocument('terms')} />,
    privacy: <TextLink variant="bodySmall" onPress={() => openDocument('privacy')} />,
  };

  return (
    <View className="gap-1 pt-1">
      <AppText variant="bodySmall" color="textMuted" className="text-center">
        <Trans t={t} i18nKey="legal.signInConsent" components={links} />
      </AppText>
      {languageNote ? (
        <AppText variant="bodySmall" color="textMuted" className="text-center">
          {languageNote}
        </AppText>
      ) : null}
    </View>
  );
}
