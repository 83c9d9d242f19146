import type { ComponentProps } from 'react';

import type { CallViewState } from '@/calls/callState';
import { useCallDuration } from '@/calls/useCallDuration';
import { AppText } from '@/components/ui/AppText';

interface CallDurationProps extends ComponentProps<typeof AppText> {
  call: CallViewState;
}

export function CallDuration({ call, ...textProps }: CallDurationProps) {
  const duration = useCallDuration(call);

  return (
    duration && (
      <AppText role="timer" style={{ fontVariant: ['tabular-nums'] }} {...textProps}>
        {duration}
      </AppText>
    )
  );
}
