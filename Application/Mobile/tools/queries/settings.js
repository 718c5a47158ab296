import { deleteAllData } from '../db/deletion';
import { getSettings, updateSettings } from '../db/settingsStore';
import { useOptimisticMutation, useStoreMutation, useStoreQuery } from './storeHooks';

const SETTINGS_QUERY_KEY = ['settings'];

export const useSettings = () =>
  useStoreQuery({ queryKey: SETTINGS_QUERY_KEY, read: getSettings, dependsOn: ['settings'] });

export const useUpdateSettings = () =>
  useOptimisticMutation(updateSettings, (changes) => [
    { queryKey: SETTINGS_QUERY_KEY, update: (settings) => ({ ...settings, ...changes }) },
  ]);

export const useDeleteAllData = () => useStoreMutation(deleteAllData);
