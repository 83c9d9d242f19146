import { type EngawaLink, parseEngawaLink } from '@engawa/core/text/engawaLinks';
import { useEffect, useRef, useState } from 'react';

import { useAppNavigation } from '@/navigation/types';
import { playHaptic } from '@/utils/haptics';

import { LINK_SCREENS } from './linkScreens';

/** How long the notice stays after an unrecognized code has left the camera's view. */
const NOTICE_DURATION_MS = 4000;

export function useLinkScanner() {
  const navigation = useAppNavigation();
  const [isCodeUnrecognized, setIsCodeUnrecognized] = useState(false);
  const noticeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(noticeTimer.current), []);

  function openLink({ kind, token }: EngawaLink) {
    // The camera keeps reporting the code until this screen has unmounted.
    if (navigation.isFocused()) {
      playHaptic('success');
      navigation.replace(LINK_SCREENS[kind], { token });
    }
  }

  function handleScan(text: string) {
    const link = parseEngawaLink(text);
    if (link) {
      openLink(link);
      return;
    }
    setIsCodeUnrecognized(true);
    clearTimeout(noticeTimer.current);
    noticeTimer.current = setTimeout(() => setIsCodeUnrecognized(false), NOTICE_DURATION_MS);
  }

  return { isCodeUnrecognized, handleScan, openLink };
}
