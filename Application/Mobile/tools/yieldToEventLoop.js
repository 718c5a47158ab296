/** File handles are synchronous, so a long copy awaits this to let the screen update. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
