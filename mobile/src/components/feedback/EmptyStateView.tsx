import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { StateMessage, type StateMessageProps } from './StateMessage';

interface EmptyStateViewProps extends StateMessageProps {
  /** At most two buttons. */
  children?: ReactNode;
}

/** Fills the remaining height, and scrolls when large text does not fit. */
export function EmptyStateView({ children, ...messageProps }: EmptyStateViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-6 px-8 py-6"
    >
      <StateMessage {...messageProps} />
      {children ? <View className="min-w-[220px] max-w-full gap-1">{children}</View> : null}
    </ScrollView>
  );
}
