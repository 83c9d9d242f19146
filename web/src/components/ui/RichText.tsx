import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

interface RichTextProps {
  /**
   * A translated text with tags, such as `Read the <terms>Terms</terms>`. It is parsed, so
   * user-written text must be the content of a self-closing tag, such as `<name/>`.
   */
  markup: string;
  components: Record<string, ReactElement>;
}

export function RichText({ markup, components }: RichTextProps) {
  // The key replaces the whole element, because a translator may have replaced its text nodes.
  return (
    <span key={markup}>
      <Trans defaults={markup} components={components} />
    </span>
  );
}
