import { create } from 'zustand';

/** `options` is `{ type, tripId, language, sourceLanguage }`, or null while the sheet is closed. */
const useCaptureSheetStore = create(() => ({ options: null }));

export const useCaptureOptions = () => useCaptureSheetStore((state) => state.options);

export const useIsCaptureSheetOpen = () => useCaptureSheetStore((state) => state.options !== null);

export const openCaptureSheet = (options = {}) => useCaptureSheetStore.setState({ options });

export const closeCaptureSheet = () => useCaptureSheetStore.setState({ options: null });
