import { render } from '@testing-library/react';
import { expect, test } from 'vitest';

import { RichText } from '@/components/ui/RichText';

test.each([
  ['Read <bold>this</bold> and <bold>that</bold>.', 'Read <b>this</b> and <b>that</b>.'],
  ['<name/> joined', '<i>Mia</i> joined'],
  ['1 < 2 <unknown>x</unknown>', '1 &lt; 2 &lt;unknown&gt;x&lt;/unknown&gt;'],
])('renders %s', (markup, expectedHtml) => {
  const { container } = render(
    <RichText markup={markup} components={{ bold: <b />, name: <i>Mia</i> }} />,
  );

  expect(container.firstElementChild.innerHTML).toBe(expectedHtml);
});
