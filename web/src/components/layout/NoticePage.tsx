import type { ComponentProps } from 'react';

import { EmptyStateView } from '@/components/ui/EmptyStateView';

import { PageLayout } from './PageLayout';

/** A page that consists of one illustrated message. */
export function NoticePage(props: ComponentProps<typeof EmptyStateView> & { title: string }) {
  return (
    <PageLayout title={props.title}>
      <EmptyStateView titleElement="h1" {...props} />
    </PageLayout>
  );
}
