import { createTrip, deleteTrip, getTrip, listTrips, saveMeal, updateTrip } from '../db/tripStore';
import { createItemUpdate } from './items';
import { useOptimisticMutation, useStoreMutation, useStoreQuery } from './storeHooks';

const getTripQueryKey = (tripId) => ['trip', tripId];

export const useTrips = () =>
  useStoreQuery({ queryKey: ['trips'], read: listTrips, dependsOn: ['trips'] });

export const useTrip = (tripId) =>
  useStoreQuery({
    queryKey: getTripQueryKey(tripId),
    read: (services) => getTrip(services, tripId),
    dependsOn: ['trips', 'captures', 'dishes'],
    gcTime: 0,
  });

export const useCreateTrip = () => useStoreMutation(createTrip);

export const useUpdateTrip = () =>
  useOptimisticMutation(updateTrip, ({ tripId, changes }) => [
    { queryKey: getTripQueryKey(tripId), update: (trip) => ({ ...trip, ...changes }) },
  ]);

export const useDeleteTrip = () => useStoreMutation(deleteTrip);

export const useSaveMeal = () =>
  useOptimisticMutation(saveMeal, ({ captureId, itemId, savedToTrip }) => [
    createItemUpdate({ captureId, listName: 'dishes', itemId }, () => ({ savedToTrip })),
  ]);
