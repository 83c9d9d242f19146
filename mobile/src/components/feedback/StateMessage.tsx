import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/tones';

import { StateIllustration } from './StateIllustration';

export interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  hasIllustration?: boolean;
}

export function StateMessage({
  icon,
  tone = 'primary',
  title,
  message,
  hasIllustration = true,
}: StateMessageProps) {
  return (
    <View className="w-full items-center gap-1.5">
      {hasIllustration && <StateIllustration icon={icon} tone={tone} />}
      <AppText role="heading" variant="headlineSmall" className="mt-4 max-w-full text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" className="max-w-full text-center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
