import type { ComponentProps } from 'react';

import { AppText } from './AppText';

/** A link inside an `AppText`. Pass the `variant` of the enclosing text. */
export function TextLink(props: ComponentProps<typeof AppText>) {
  return <AppText role="link" color="primaryForeground" className="underline" {...props} />;
}
