import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useMissedCalls } from '@/calls/useMissedCalls';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';

import { MissedCallRow } from './MissedCallRow';

export function MissedCalls() {
  const { t } = useTranslation();
  const { calls, dismissCall } = useMissedCalls();
  if (calls.length === 0) {
    return null;
  }

  return (
    <FadeInView>
      <View className="mx-4 mb-2 mt-1 overflow-hidden rounded-card border border-separatorLine bg-backgroundElevated">
        <View className="flex-row items-center gap-1.5 px-3 pb-0.5 pt-2.5">
          <Icon name="phone-missed" size={16} color="errorForeground" />
          <AppText role="heading" variant="labelMedium" color="errorForeground" className="shrink">
            {t('calls.missed.title', { count: calls.length })}
          </AppText>
        </View>
        {/* The height cuts the third row in half, which shows that the list scrolls. */}
        <ScrollView
          alwaysBounceVertical={false}
          className="max-h-36"
          contentContainerClassName="pb-1"
        >
          {calls.map((call) => (
            <MissedCallRow key={call.id} call={call} onDismiss={() => dismissCall(call.id)} />
          ))}
        </ScrollView>
      </View>
    </FadeInView>
  );
}
