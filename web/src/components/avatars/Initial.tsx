import { getFirstGrapheme } from '@engawa/core/text/graphemes';

import { UserText } from '@/components/ui/UserText';

const FONT_SIZE_RATIO = 0.42;

export function Initial({ name, containerSize }: { name: string; containerSize: number }) {
  return (
    <UserText
      className="relative select-none uppercase leading-none"
      style={{ fontSize: containerSize * FONT_SIZE_RATIO }}
    >
      {getFirstGrapheme(name)}
    </UserText>
  );
}
