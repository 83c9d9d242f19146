import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyStateView } from '@/components/feedback/EmptyStateView';
import { Screen } from '@/components/layout/Screen';
import { AppButton } from '@/components/ui/AppButton';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyStateView
        icon="error"
        tone="error"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
      >
        <AppButton
          icon="refresh"
          label={t('common.renderError.action')}
          onPress={resetErrorBoundary}
        />
      </EmptyStateView>
    </Screen>
  );
}
