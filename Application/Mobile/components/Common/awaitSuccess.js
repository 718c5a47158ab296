/** Resolves with whether `mutationPromise` succeeded. The query client reports the error itself. */
export const awaitSuccess = (mutationPromise) =>
  mutationPromise.then(
    () => true,
    () => false,
  );
