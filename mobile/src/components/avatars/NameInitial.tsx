import { getFirstGrapheme } from '@engawa/core/text/graphemes';

import { AppText } from '@/components/ui/AppText';

const FONT_SIZE_RATIO = 0.42;
const LINE_HEIGHT_RATIO = 0.56;

interface NameInitialProps {
  name: string;
  containerSize: number;
  color: string;
}

export function NameInitial({ name, containerSize, color }: NameInitialProps) {
  return (
    <AppText
      weight="bold"
      allowFontScaling={false}
      style={{
        color,
        textTransform: 'uppercase',
        fontSize: containerSize * FONT_SIZE_RATIO,
        lineHeight: containerSize * LINE_HEIGHT_RATIO,
      }}
    >
      {getFirstGrapheme(name)}
    </AppText>
  );
}
