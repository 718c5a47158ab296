/** NetInfo's web build ignores the browser's offline mode. */
export const network = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const handleChange = () => listener(navigator.onLine);
    window.addEventListener('online', handleChange, { signal: controller.signal });
    window.addEventListener('offline', handleChange, { signal: controller.signal });
    handleChange();
    return () => controller.abort();
  },
};
