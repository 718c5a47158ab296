import { create } from 'zustand';

const INITIAL_STATE = {
  progressByCaptureId: {},
  requestedScreen: null,
  // Screens requested since the user last asked for work. Each opens once, not once per capture.
  previouslyRequestedScreens: [],
  isQuotaExceeded: false,
};

export const useQueueStore = create(() => INITIAL_STATE);

export const resetQueueStore = () => useQueueStore.setState(INITIAL_STATE);

export const setJobProgress = (captureId, progress) =>
  useQueueStore.setState((state) => ({
    progressByCaptureId: { ...state.progressByCaptureId, [captureId]: progress },
  }));

export const clearJobProgress = (captureId) =>
  useQueueStore.setState((state) => {
    const { [captureId]: removedProgress, ...progressByCaptureId } = state.progressByCaptureId;
    return { progressByCaptureId };
  });

export const requestScreen = (name) => {
  const { previouslyRequestedScreens } = useQueueStore.getState();
  if (previouslyRequestedScreens.includes(name)) return;
  useQueueStore.setState({
    requestedScreen: name,
    previouslyRequestedScreens: [...previouslyRequestedScreens, name],
  });
};

export const clearRequestedScreen = () => useQueueStore.setState({ requestedScreen: null });

export const setQuotaExceeded = (isQuotaExceeded) => useQueueStore.setState({ isQuotaExceeded });

/** Called when the user asks for work: the relay is asked again, and a prompt may open again. */
export const unblockQueue = () =>
  useQueueStore.setState({ isQuotaExceeded: false, previouslyRequestedScreens: [] });
