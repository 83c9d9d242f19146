import type { ReactNode } from 'react';
import { View } from 'react-native';

interface FieldOutlineProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function FieldOutline({
  isFocused = false,
  isInvalid = false,
  children,
}: FieldOutlineProps) {
  const validClassName = isFocused
    ? 'border-2 border-primaryForeground'
    : 'border border-controlOutline';
  const borderClassName = isInvalid ? 'border-2 border-errorForeground' : validClassName;

  return (
    <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-field bg-backgroundElevated px-3.5">
      {/* The border is a separate layer, so that its width does not move the content. */}
      <View pointerEvents="none" className={`absolute inset-0 rounded-field ${borderClassName}`} />
      {children}
    </View>
  );
}
