import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { useMemo, useSyncExternalStore } from 'react';
import { deviceState } from '../deviceState';
import { readMp4Duration } from '../mp4';

const createPlayer = (uri) => {
  const isLoaded = Boolean(uri) && existsSync(fileURLToPath(uri));
  const duration = isLoaded ? readMp4Duration(readFileSync(fileURLToPath(uri))) : 0;
  const listeners = new Set();
  const player = { uri };

  const updateStatus = (changes) => {
    Object.assign(player, changes, { currentStatus: { ...player.currentStatus, ...changes } });
    listeners.forEach((listener) => listener());
  };
  updateStatus({
    isLoaded,
    duration,
    currentTime: 0,
    playing: false,
    error: uri && !isLoaded ? 'The file does not exist' : null,
  });

  deviceState.players.push(player);
  return Object.assign(player, {
    play: () => updateStatus({ playing: isLoaded }),
    pause: () => updateStatus({ playing: false }),
    seekTo: async (currentTime) => updateStatus({ currentTime }),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
};

export const useAudioPlayer = (source) => {
  const uri = source?.uri ?? source;
  return useMemo(() => createPlayer(uri), [uri]);
};

export const useAudioPlayerStatus = (player) =>
  useSyncExternalStore(player.subscribe, () => player.currentStatus);
