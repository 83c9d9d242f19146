import { Provider } from 'react-redux';

import { useAccount } from '@/account/AccountContext';
import { CallProvider } from '@/calls/CallProvider';
import { CallHost } from '@/components/call/CallHost';
import { NotificationHandler } from '@/components/notifications/NotificationHandler';
import { useDeviceStatus } from '@/hooks/useDeviceStatus';
import { useStorageWarning } from '@/hooks/useStorageWarning';
import { useLanguageUpload } from '@/language/useLanguageUpload';
import { usePendingLinkNavigation } from '@/links/usePendingLinkNavigation';
import { LaunchScreen } from '@/screens/LaunchScreen';

import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function SignedInContent() {
  useDeviceStatus();
  useStorageWarning();
  useLanguageUpload();
  usePendingLinkNavigation();

  return (
    <CallHost>
      <SignedInNavigator />
      <NotificationHandler />
    </CallHost>
  );
}

export function RootNavigator() {
  const { state } = useAccount();

  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'signedOut':
      return (
        <NavigationRoot>
          <SignedOutNavigator />
        </NavigationRoot>
      );
    case 'signedIn':
      return (
        <Provider store={state.client.store}>
          <CallProvider>
            <NavigationRoot>
              <SignedInContent />
            </NavigationRoot>
          </CallProvider>
        </Provider>
      );
  }
}
