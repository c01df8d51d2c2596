import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { PreferencesProvider } from '../components/PreferencesProvider';
import { useAdapters } from '../hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useTodayUpdates } from '../hooks/useTodayUpdates';
import { FailureScreen } from '../pages/failure/FailureScreen';
import { CHANGE_TOPICS } from '../redux/databaseApi';
import { selectPreferences } from '../redux/selectors';
import { refreshQueries } from '../redux/thunks';
import { NavigationRoot } from './NavigationRoot';

function RenderFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const dispatch = useAppDispatch();

  async function handleRetry(): Promise<void> {
    await dispatch(refreshQueries(CHANGE_TOPICS));
    resetErrorBoundary();
  }

  return <FailureScreen error={error} onRetry={handleRetry} />;
}

/** The app after a successful start: the user's preferences, the error boundary and the screens. */
export function RunningApp(): ReactNode {
  const { crashReporter } = useAdapters();
  const { language, appearance } = useAppSelector(selectPreferences);
  useTodayUpdates();
  return (
    <PreferencesProvider language={language} appearance={appearance}>
      <ErrorBoundary
        FallbackComponent={RenderFailure}
        onError={(error) => crashReporter.captureError(error)}
      >
        <NavigationRoot />
      </ErrorBoundary>
    </PreferencesProvider>
  );
}
