import { keepPreviousData } from '@tanstack/react-query';
import { listLibraryRows } from '../db/libraryStore';
import { usePagedStoreQuery } from './storeHooks';

const LIST_TABLES = ['captures', 'trips', 'dishes'];

export const useLibrary = ({ filter, searchText = '' }) =>
  usePagedStoreQuery({
    queryKey: ['library', filter, searchText.trim()],
    read: (services, page) => listLibraryRows(services, { filter, searchText, ...page }),
    dependsOn: searchText.trim() ? [...LIST_TABLES, 'searchPassages'] : LIST_TABLES,
    placeholderData: keepPreviousData,
    // Every keystroke creates a query; none is kept once the next replaces it.
    gcTime: 0,
  });
