import { expect, test } from 'vitest';

import { parseResponse } from './http';

test("a refusal keeps the server's code and parameters", () => {
  const error = { code: 'rate_limited', params: { retryAfterSeconds: 3 } };

  expect(() => parseResponse(429, JSON.stringify(error))).toThrow(expect.objectContaining(error));
});

test.each([
  [200, '<html>Wi-Fi sign-in</html>', 'service_unavailable'],
  [502, '{"message": "Bad Gateway"}', 'service_unavailable'],
  [413, '<html>Too large</html>', 'payload_too_large'],
])("a proxy's response %i %s becomes %s", (status, text, code) => {
  expect(() => parseResponse(status, text)).toThrow(expect.objectContaining({ code }));
});
