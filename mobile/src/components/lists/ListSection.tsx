import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { Card } from './Card';
import { SectionHeader } from './SectionHeader';

/** The offset of the title in a `ListItem` that has an icon. */
const TITLE_INSET = 50;

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function ListSection({ title, footnote, children }: ListSectionProps) {
  return (
    <View className="gap-2">
      {title ? <SectionHeader title={title} /> : null}
      <Card dividerInset={TITLE_INSET}>{children}</Card>
      {footnote ? (
        <AppText variant="bodySmall" color="textMuted">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}
