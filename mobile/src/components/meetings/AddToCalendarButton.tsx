import { isAppError } from '@engawa/core/api/errors';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useClientContext } from '@engawa/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { AppButton } from '@/components/ui/AppButton';
import { useServices } from '@/services/ServicesContext';

export function AddToCalendarButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { openCalendarFile } = useServices();
  const { apiUrl, token } = useClientContext();
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string>();

  async function addToCalendar() {
    setIsPending(true);
    setErrorText(undefined);
    try {
      await openCalendarFile(`${apiUrl}/groups/${groupId}/meeting.ics`, token);
    } catch (error) {
      setErrorText(isAppError(error) ? getErrorText(error) : t('meetings.noCalendarApp'));
    }
    setIsPending(false);
  }

  return (
    <View>
      <AppButton
        variant="text"
        icon="edit-calendar"
        label={t('meetings.addToCalendar')}
        isPending={isPending}
        onPress={addToCalendar}
      />
      {errorText ? <InlineAlert message={errorText} className="mx-4 mb-4" /> : null}
    </View>
  );
}
