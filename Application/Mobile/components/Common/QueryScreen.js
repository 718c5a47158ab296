import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import Screen from './Screen';

/**
 * Calls `children` with the data of each of `queries`. Until then it renders the loading or error
 * state, or `missingTitle` when a query returns null.
 */
const QueryScreen = ({ queries, missingTitle = 'This capture was deleted', children }) => {
  const navigation = useNavigation();
  const unresolvedQuery = queries.find(({ data }) => data == null);
  if (!unresolvedQuery) return children(...queries.map(({ data }) => data));

  const { isPending, isError, isSuccess, refetch } = unresolvedQuery;
  return (
    <Screen>
      {isPending && <LoadingState />}
      {isError && <ErrorState onRetry={refetch} />}
      {isSuccess && (
        <EmptyState
          icon="trash-outline"
          title={missingTitle}
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
};

export default QueryScreen;
