import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/lists/Card';
import { AppText } from '@/components/ui/AppText';

interface RestrictedProfileListProps {
  footnote: string;
  children: ReactNode;
}

export function RestrictedProfileList({ footnote, children }: RestrictedProfileListProps) {
  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      <Card dividerInset={0}>{children}</Card>
      <AppText variant="bodyMedium" color="textMuted">
        {footnote}
      </AppText>
    </ScrollView>
  );
}
