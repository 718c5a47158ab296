import { ErrorBoundary } from 'react-error-boundary';
import ErrorState from '../components/Common/ErrorState';
import Screen from '../components/Common/Screen';

const renderFallback = ({ resetErrorBoundary }) => (
  <Screen>
    <ErrorState title="This screen ran into a problem" onRetry={resetErrorBoundary} />
  </Screen>
);

/** Confines a rendering error to its own screen, so that navigation keeps working. */
export const renderScreenLayout = ({ children }) => (
  <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>
);
