const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

/**
 * Runs the relay that `start` resolves to until a shutdown signal arrives. A failure is reported
 * as one line on stderr with exit code 1.
 */
export const runUntilSignal = async (start) => {
  try {
    const relay = await start();
    // The listeners stay registered because npm forwards a Ctrl-C that the terminal also sent.
    await new Promise((resolve) => SHUTDOWN_SIGNALS.forEach((name) => process.on(name, resolve)));
    await relay.close();
    process.exit(0);
  } catch (error) {
    console.error(`Pocketcue relay: ${error.message.split('\n')[0]}`);
    process.exit(1);
  }
};
