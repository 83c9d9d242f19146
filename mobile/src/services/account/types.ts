import type { SessionCreate } from '@engawa/core/api/generated';
import type { Language } from '@engawa/core/i18n/languages';
import type { ComponentType } from 'react';

export interface Authorizer {
  /** Opens the sign-in page. Resolves to null if the user closes it. */
  requestCredential: (language: Language) => Promise<SessionCreate | null>;
  /** Returns the credential, once, if the sign-in page's redirect started this process. */
  restoreCredential: () => Promise<SessionCreate | null>;
}

export interface IncomingUrls {
  getInitialUrl: () => Promise<string | null>;
  /** Returns the function that removes `listener`. */
  addListener: (listener: (url: string) => void) => () => void;
}

export interface QrCameraProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
}

export interface AccountServices {
  authorizer: Authorizer;
  incomingUrls: IncomingUrls;
  openWebPage: (url: string) => Promise<unknown>;
  /** Fills its parent. It needs the camera permission. */
  QrCamera: ComponentType<QrCameraProps>;
}
