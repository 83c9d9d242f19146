import type { GroupData, InviteData } from '@engawa/core/api/generated';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { buildPoster } from '@engawa/core/invites/poster';
import { useServerTime } from '@engawa/core/meetings/useServerTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { AppButton } from '@/components/ui/AppButton';
import { usePosterExport } from '@/hooks/invites/usePosterExport';

import { PosterLanguagePicker } from './PosterLanguagePicker';
import { PosterPreview } from './PosterPreview';

const SCREEN_MARGIN = 16;
/** The preview's width as a fraction of the window's height. The page then fits most screens. */
const PREVIEW_WIDTH_RATIO = 0.39;

export function PosterEditor({ group, invite }: { group: GroupData; invite: InviteData }) {
  const { t, i18n } = useTranslation();
  const { width, height } = useWindowDimensions();
  const now = useServerTime();
  const [language, setLanguage] = useState(useLanguage());
  const poster = buildPoster(i18n, { group, invite, language, now });
  const { pendingMethod, hasFailed, exportPoster } = usePosterExport(poster);

  return (
    <>
      <ScrollView contentContainerClassName="gap-4 px-4 pt-4">
        <PosterLanguagePicker selectedLanguage={language} onSelect={setLanguage} />
        <PosterPreview
          poster={poster}
          width={Math.min(width - 2 * SCREEN_MARGIN, height * PREVIEW_WIDTH_RATIO)}
        />
      </ScrollView>
      {hasFailed && <InlineAlert className="mx-4" message={t('invites.poster.failed')} />}
      <View className="flex-row flex-wrap gap-2 px-4 py-3">
        <AppButton
          variant="tonal"
          icon="picture-as-pdf"
          label={t('invites.poster.share')}
          className="grow"
          isPending={pendingMethod === 'share'}
          disabled={pendingMethod === 'print'}
          onPress={() => exportPoster('share')}
        />
        <AppButton
          icon="print"
          label={t('invites.poster.print')}
          className="grow"
          isPending={pendingMethod === 'print'}
          disabled={pendingMethod === 'share'}
          onPress={() => exportPoster('print')}
        />
      </View>
    </>
  );
}
