import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribeToAllChanges } from '../db/changeEvents';
import { refreshQueries } from '../queries/queryClient';
import { getErrorMessage } from '../rules/errors';
import { useServices } from '../ServicesContext';
import { startBackgroundWork } from './startBackgroundWork';

/** Runs the data layer's background work for as long as the calling component is mounted. */
export const useDataLifecycle = () => {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const unsubscribeFromNetwork = services.network.subscribe((isOnline) =>
      onlineManager.setOnline(isOnline),
    );
    const unsubscribeFromChanges = subscribeToAllChanges((changedNames) =>
      refreshQueries(queryClient, changedNames),
    );
    const backgroundWork = startBackgroundWork(services, {
      onError: (error) =>
        services.dialogs.alert({ title: 'Processing stopped', message: getErrorMessage(error) }),
    });
    return () => {
      backgroundWork.stop();
      unsubscribeFromChanges();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [services, queryClient]);
};
