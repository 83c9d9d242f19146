import type { IncomingUrls } from '@/services/account/types';

/** Removes the fragment from the address, so that a reload does not deliver it again. */
function consumeFragment(): string {
  const { hash, pathname, search } = window.location;
  window.history.replaceState(null, '', pathname + search);
  return hash.slice(1);
}

/** Delivers the address's fragment, such as `#/i/{token}`, as a link that opened the app. */
export const fragmentUrls: IncomingUrls = {
  getInitialUrl: () => Promise.resolve(consumeFragment()),
  addListener: (listener) => {
    const handleChange = () => listener(consumeFragment());
    window.addEventListener('hashchange', handleChange);
    return () => window.removeEventListener('hashchange', handleChange);
  },
};
