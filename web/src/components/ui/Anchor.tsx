import type { ComponentProps } from 'react';
import { Link } from 'wouter';

export interface AnchorProps extends ComponentProps<'a'> {
  /** A route of this client, opened without a page load. Use `href` for any other URL. */
  to?: string;
}

export function Anchor({ to, href, ...anchorProps }: AnchorProps) {
  return to === undefined ? <a href={href} {...anchorProps} /> : <Link to={to} {...anchorProps} />;
}
