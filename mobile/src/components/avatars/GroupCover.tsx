import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupBackground } from './GroupBackground';

interface GroupCoverProps {
  name: string;
  minHeight?: number;
  children: ReactNode;
}

export function GroupCover({ name, minHeight = 96, children }: GroupCoverProps) {
  return (
    <View className="items-center justify-center gap-0.5 p-4" style={{ minHeight }}>
      <GroupBackground name={name} isCenterFaded />
      {children}
    </View>
  );
}
