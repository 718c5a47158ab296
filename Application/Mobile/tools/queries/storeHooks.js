import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../ServicesContext';
import { shareUnchangedRows } from './shareUnchangedRows';

const PAGE_SIZE = 20;

/** A query of `read(services)` that refetches after writes to the tables or keys in `dependsOn`. */
export const useStoreQuery = ({ read, dependsOn, ...options }) => {
  const services = useServices();
  return useQuery({
    queryFn: () => read(services),
    meta: { dependsOn },
    structuralSharing: shareUnchangedRows,
    ...options,
  });
};

const flattenPages = ({ pages }) => pages.flatMap((page) => page.rows);

/** As `useStoreQuery`, for `read(services, { limit, offset })`. `data` holds the loaded rows. */
export const usePagedStoreQuery = ({ read, dependsOn, ...options }) => {
  const services = useServices();
  return useInfiniteQuery({
    queryFn: async ({ pageParam: offset }) => {
      // One extra row shows whether another page exists.
      const rows = await read(services, { limit: PAGE_SIZE + 1, offset });
      const nextOffset = rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null;
      return { rows: rows.slice(0, PAGE_SIZE), nextOffset };
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: flattenPages,
    meta: { dependsOn },
    structuralSharing: shareUnchangedRows,
    ...options,
  });
};

/** A mutation that calls `write(services, variables)`. */
export const useStoreMutation = (write, options) => {
  const services = useServices();
  return useMutation({ mutationFn: (variables) => write(services, variables), ...options });
};

/**
 * As `useStoreMutation`, but first applies each `{ queryKey, update }` of `getUpdates(variables)`
 * to the cache. A failed write is rolled back by reading the stored data again, which, unlike a
 * snapshot, is also correct when several writes overlap.
 */
export const useOptimisticMutation = (write, getUpdates) => {
  const queryClient = useQueryClient();
  return useStoreMutation(write, {
    onMutate: async (variables) => {
      for (const { queryKey, update } of getUpdates(variables)) {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, (data) => data && update(data));
      }
    },
    onError: (error, variables) =>
      Promise.all(
        getUpdates(variables).map(({ queryKey }) =>
          queryClient.invalidateQueries({ queryKey, refetchType: 'all' }),
        ),
      ),
  });
};
