import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../rules/errors';

/** `onError(message)` reports each failed mutation, except those with `meta.handlesError`. */
export const createQueryClient = ({ onError }) =>
  new QueryClient({
    // The data is local, so nothing pauses offline and a failed read is not worth repeating.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, variables, context, mutation) => {
        if (!mutation.meta?.handlesError) onError(getErrorMessage(error));
      },
    }),
  });

/** Refetches the queries whose `meta.dependsOn` lists one of the Set `changedNames`. */
export const refreshQueries = async (queryClient, changedNames) => {
  const predicate = (query) => query.meta?.dependsOn.some((name) => changedNames.has(name));
  // Invalidation alone would reuse an initial fetch that started before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
};
