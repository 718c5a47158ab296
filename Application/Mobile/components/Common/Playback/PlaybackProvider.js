import { useNavigation } from '@react-navigation/native';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../../tools/ServicesContext';

const END_TOLERANCE_SECONDS = 0.25;

const PlaybackContext = createContext(null);

/** Selects from `{ currentTime, duration, isPlaying, hasError, seekTo, playFrom, togglePlayback }`. */
export const usePlayback = (selector) => useStore(useContext(PlaybackContext), selector);

/**
 * Owns the player for `capture`'s audio. Its status goes through a store, so that a position update
 * redraws only the components that select it. With `startTime`, playback starts there once loaded.
 */
const PlaybackProvider = ({ capture, startTime, children }) => {
  const navigation = useNavigation();
  const { mediaFiles } = useServices();
  const player = useAudioPlayer({ uri: mediaFiles.getUri(capture.audioPath) });
  const { currentTime, playing, isLoaded, error, ...status } = useAudioPlayerStatus(player);
  const hasPlayerDuration = Number.isFinite(status.duration) && status.duration > 0;
  const duration = hasPlayerDuration ? status.duration : (capture.audioDurationSec ?? 0);
  const hasAutoplayed = useRef(false);

  const seekTo = useLatestCallback((seconds) => player.seekTo(Math.max(0, seconds)));

  const playFrom = useLatestCallback(async (seconds) => {
    await seekTo(seconds);
    player.play();
  });

  const togglePlayback = useLatestCallback(() => {
    const hasEnded = duration > 0 && currentTime >= duration - END_TOLERANCE_SECONDS;
    if (playing) player.pause();
    else if (hasEnded) playFrom(0);
    else player.play();
  });

  const [store] = useState(() =>
    createStore(() => ({ currentTime: 0, duration, seekTo, playFrom, togglePlayback })),
  );

  useEffect(() => {
    store.setState({ currentTime, duration, isPlaying: playing, hasError: Boolean(error) });
  }, [store, currentTime, duration, playing, error]);

  useEffect(() => {
    if (startTime === undefined || !isLoaded || hasAutoplayed.current) return;
    hasAutoplayed.current = true;
    playFrom(startTime);
  }, [startTime, isLoaded, playFrom]);

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  return <PlaybackContext value={store}>{children}</PlaybackContext>;
};

export default PlaybackProvider;
