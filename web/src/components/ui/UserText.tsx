import type { ComponentProps } from 'react';

/** User-written text: browsers do not translate it, and its direction stays inside it. */
export function UserText(props: ComponentProps<'bdi'>) {
  return <bdi translate="no" {...props} />;
}
