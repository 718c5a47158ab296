import EmptyState from './EmptyState';

const ErrorState = ({
  title = 'This could not be loaded',
  hint = 'Nothing has been lost. Try again, or restart the app.',
  onRetry,
}) => (
  <EmptyState
    icon="alert-circle-outline"
    tone="error"
    title={title}
    hint={hint}
    actionLabel="Try again"
    onAction={onRetry}
  />
);

export default ErrorState;
