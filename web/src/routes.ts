import { lazy, type ComponentType } from 'react';

import InvitePage from './pages/InvitePage';

interface PageRoute {
  path: string;
  Page: ComponentType;
}

export const ROUTES: PageRoute[] = [
  { path: '/', Page: lazy(() => import('./pages/HomePage')) },
  // Most first visits open an invite, so its page is in the entry chunk.
  { path: '/i/:token', Page: InvitePage },
  { path: '/g/:groupId', Page: lazy(() => import('./pages/GroupPage')) },
  { path: '/t/:token', Page: lazy(() => import('./pages/TransferPage')) },
  { path: '/operator', Page: lazy(() => import('./pages/OperatorPage')) },
  { path: '/sign-in', Page: lazy(() => import('./pages/SignInPage')) },
];
