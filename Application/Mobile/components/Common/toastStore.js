import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the visible toast. `options` is `{ tone, actionLabel, onAction }`. */
export const showToast = (message, options) =>
  useToastStore.setState({ toast: { message, ...options } });

export const hideToast = () => useToastStore.setState({ toast: null });
