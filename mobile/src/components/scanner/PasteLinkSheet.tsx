import { type EngawaLink, parseEngawaLink } from '@engawa/core/text/engawaLinks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppButton } from '@/components/ui/AppButton';

interface PasteLinkSheetProps {
  isOpen: boolean;
  onSubmit: (link: EngawaLink) => void;
  onClose: () => void;
}

function PasteLinkForm({ onSubmit }: Pick<PasteLinkSheetProps, 'onSubmit'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string>();

  function submitText() {
    const link = parseEngawaLink(text);
    if (link) {
      onSubmit(link);
    } else {
      setRejectedText(text);
    }
  }

  return (
    <View className="gap-5 pt-3">
      <TextField
        autoFocus
        icon="link"
        label={t('join.paste.label')}
        hint={t('join.paste.hint')}
        error={text === rejectedText ? t('join.paste.invalid') : undefined}
        value={text}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <AppButton label={t('join.paste.submit')} onPress={submitText} />
    </View>
  );
}

export function PasteLinkSheet({ isOpen, onSubmit, onClose }: PasteLinkSheetProps) {
  const { t } = useTranslation();

  return (
    <ModalSheet isOpen={isOpen} title={t('join.paste.title')} onClose={onClose}>
      <PasteLinkForm onSubmit={onSubmit} />
    </ModalSheet>
  );
}
