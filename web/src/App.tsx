import type { i18n as I18n } from 'i18next';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { Route, Switch, useLocation } from 'wouter';

import { SnackbarProvider } from './components/ui/Snackbar';
import NotFoundPage from './pages/NotFoundPage';
import RenderErrorPage from './pages/RenderErrorPage';
import { ROUTES } from './routes';

export function App({ i18n }: { i18n: I18n }) {
  const [pathname] = useLocation();
  // There is no `Suspense` boundary, so the current page stays visible while the next one loads.
  return (
    <I18nextProvider i18n={i18n}>
      <SnackbarProvider>
        <ErrorBoundary FallbackComponent={RenderErrorPage} resetKeys={[pathname]}>
          <Switch>
            {ROUTES.map(({ path, Page }) => (
              <Route key={path} path={path}>
                <Page />
              </Route>
            ))}
            <Route component={NotFoundPage} />
          </Switch>
        </ErrorBoundary>
      </SnackbarProvider>
    </I18nextProvider>
  );
}
