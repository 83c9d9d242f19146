import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

import { openNotification, showNotification } from './notifications';

declare const self: ServiceWorkerGlobalScope;

// The group list and the chats. The pattern is matched against the path and the query.
const OFFLINE_PAGE_PATTERN = /^\/(g\/[^/?]+)?(\?|$)/;
const NETWORK_TIMEOUT_SECONDS = 3;

/** A reverse proxy answers with an error page while the server is down. */
const errorStatusPlugin: WorkboxPlugin = {
  fetchDidSucceed: ({ response }) =>
    response.status < 500
      ? Promise.resolve(response)
      : Promise.reject(new Error(`navigation failed with status ${response.status}`)),
};

// The network comes first, so a reload gets a new release at once. This route precedes the
// precache's route, which would answer `/` from the cache.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: NETWORK_TIMEOUT_SECONDS,
      plugins: [errorStatusPlugin, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
    }),
    { allowlist: [OFFLINE_PAGE_PATTERN] },
  ),
);

// Without `skipWaiting`, the previous release's files stay cached until all its tabs are closed.
precacheAndRoute(self.__WB_MANIFEST);
clientsClaim();

self.addEventListener('message', (event) => event.waitUntil(showNotification(event)));
self.addEventListener('notificationclick', (event) => event.waitUntil(openNotification(event)));
