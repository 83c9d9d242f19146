import { A4_SIZE, type Poster, POSTER_COVER_RADIUS } from '@engawa/core/invites/poster';
import { getGroupIdentity } from '@engawa/core/theme/identity';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { GroupBackground } from '@/components/avatars/GroupBackground';
import { AppText } from '@/components/ui/AppText';
import { useThemeColors } from '@/theme/useThemeColors';

/** Lays the poster out at its real size and scales it to `width`, so that text wraps as in print. */
export function PosterPreview({ poster, width }: { poster: Poster; width: number }) {
  const { t } = useTranslation();
  const { qrForeground } = useThemeColors();
  const scale = width / A4_SIZE.width;
  const backgroundColor = getGroupIdentity(poster.groupName).color.strong;

  return (
    <View
      accessible
      role="img"
      aria-label={t('invites.poster.preview')}
      className="self-center overflow-hidden rounded-quote border border-separatorLine bg-qrBackground"
      style={{ width, height: A4_SIZE.height * scale }}
    >
      <View style={{ ...A4_SIZE, transform: [{ scale }], transformOrigin: 'top left' }}>
        <View
          className="absolute overflow-hidden"
          style={{ ...poster.coverFrame, borderRadius: POSTER_COVER_RADIUS }}
        >
          <GroupBackground name={poster.groupName} />
        </View>
        <View className="absolute" style={poster.qrCodeFrame}>
          <QRCode value={poster.url} size={poster.qrCodeFrame.width} ecl="Q" color={qrForeground} />
        </View>
        {poster.stepMarkerFrames.map((frame) => (
          <View
            key={frame.left}
            className="absolute rounded-full"
            style={{ ...frame, backgroundColor }}
          />
        ))}
        {poster.texts.map(({ text, frame, maxLineCount, style }) => (
          <View
            key={`${frame.left},${frame.top}`}
            className="absolute justify-center"
            style={frame}
          >
            <AppText
              lang={poster.language}
              allowFontScaling={false}
              numberOfLines={maxLineCount}
              className="text-center"
              style={style}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
