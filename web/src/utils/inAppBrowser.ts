const IN_APP_BROWSERS = [
  { appId: 'line', userAgentPattern: /\bLine\//i },
  { appId: 'kakaoTalk', userAgentPattern: /KAKAOTALK/i },
  { appId: 'weChat', userAgentPattern: /MicroMessenger/i },
  { appId: 'instagram', userAgentPattern: /Instagram/i },
] as const;

/** Returns the app whose embedded browser sends `userAgent`. Its storage is separate. */
export function detectInAppBrowser(userAgent: string) {
  return IN_APP_BROWSERS.find(({ userAgentPattern }) => userAgentPattern.test(userAgent))?.appId;
}
