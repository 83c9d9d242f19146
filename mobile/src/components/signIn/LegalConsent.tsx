import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLegalDocuments } from '@/hooks/useLegalDocuments';

function DocumentLink({ onPress, children }: { onPress: () => void; children?: ReactNode }) {
  return (
    <AppText
      role="link"
      variant="bodySmall"
      color="primaryForeground"
      className="underline"
      onPress={onPress}
    >
      {children}
    </AppText>
  );
}

export function LegalConsent() {
  const { t } = useTranslation();
  const { openDocument, languageNote } = useLegalDocuments();
  const links = {
    terms: <DocumentLink onPress={() => openDocument('terms')} />,
    privacy: <DocumentLink onPress={() => openDocument('privacy')} />,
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
