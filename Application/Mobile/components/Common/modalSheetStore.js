import { useEffect } from 'react';
import { create } from 'zustand';

const useModalSheetStore = create(() => ({ openCount: 0 }));

const addToOpenCount = (increment) =>
  useModalSheetStore.setState(({ openCount }) => ({ openCount: openCount + increment }));

/** Counts the calling sheet as open while `visible` is true. */
export const useRegisterModalSheet = (visible) =>
  useEffect(() => {
    if (!visible) return undefined;
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [visible]);

export const useIsModalSheetOpen = () => useModalSheetStore((state) => state.openCount > 0);
