import type {FallbackProps} from 'react-error-boundary';
import {Page} from '@/components/shared/Page';
import {ErrorState} from '@/components/shared/States';

export function FailurePage({error, resetErrorBoundary}: FallbackProps) {
  return (
    <Page>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Page>
  );
}
