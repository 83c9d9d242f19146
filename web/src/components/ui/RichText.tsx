import { cloneElement, type ReactElement, type ReactNode } from 'react';

// Matches `<name/>`, `<name>content</name>`, or the text up to the next `<`.
const TOKEN_PATTERN = /<(\w+)(?:\s*\/>|>(.*?)<\/\1>)|.[^<]*/gs;

interface RichTextProps {
  /**
   * A translated text with unnested tags, such as `Read the <terms>Terms</terms>`. It is parsed,
   * so pass user-written text as the component of a self-closing tag, such as `<name/>`.
   */
  markup: string;
  components: Record<string, ReactElement<{ children?: ReactNode }>>;
}

/** Replaces react-i18next's `Trans`, which breaks under browser translation and is much larger. */
export function RichText({ markup, components }: RichTextProps) {
  const nodes = Array.from(markup.matchAll(TOKEN_PATTERN), ([text, tagName, children], index) => {
    const component = tagName && components[tagName];
    return component
      ? cloneElement(component, { key: index, ...(children && { children }) })
      : text;
  });
  // The key replaces the whole element, because a translator may have replaced its text nodes.
  return <span key={markup}>{nodes}</span>;
}
