import { splitLinks } from '@engawa/core/text/links';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';

interface MessageTextProps {
  body: string;
  isEdited: boolean;
  onOpenLink: (url: string) => void;
  /** A link takes the touch from the bubble, so it has to handle the long press too. */
  onLongPress?: () => void;
}

export function MessageText({ body, isEdited, onOpenLink, onLongPress }: MessageTextProps) {
  const { t } = useTranslation();

  return (
    <AppText>
      {splitLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <TextLink key={index} onPress={() => onOpenLink(text)} onLongPress={onLongPress}>
            {text}
          </TextLink>
        ) : (
          text
        ),
      )}
      {isEdited && ' '}
      {isEdited && (
        <AppText variant="bodySmall" color="textMuted">
          {t('chat.message.edited')}
        </AppText>
      )}
    </AppText>
  );
}
