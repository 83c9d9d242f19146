import { splitLinks } from '@engawa/core/text/links';

import { UserText } from './UserText';

/** User-written text, with its line breaks, whose http and https URLs open in a new tab. */
export function TextWithLinks({ content }: { content: string }) {
  return (
    <UserText className="whitespace-pre-wrap">
      {splitLinks(content).map(({ text, isLink }, index) =>
        isLink ? (
          <a key={index} href={text} target="_blank" rel="noreferrer" className="text-link">
            {text}
          </a>
        ) : (
          text
        ),
      )}
    </UserText>
  );
}
