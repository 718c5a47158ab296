import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, getIsOnline);
