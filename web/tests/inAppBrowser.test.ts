import { expect, test } from 'vitest';

import { detectInAppBrowser } from '@/utils/inAppBrowser';

const WEBKIT_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';

test.each([
  ['Safari Line/14.9.0', 'line'],
  ['KAKAOTALK 10.8.0', 'kakaoTalk'],
  ['MicroMessenger/8.0.49 NetType/WIFI', 'weChat'],
  ['Instagram 334.0.4.32.98', 'instagram'],
  ['Safari/604.1', undefined],
  ['Streamline/2.0', undefined],
])('a user agent that ends with "%s" gives %s', (suffix, expectedAppId) => {
  expect(detectInAppBrowser(`${WEBKIT_USER_AGENT} ${suffix}`)).toBe(expectedAppId);
});
