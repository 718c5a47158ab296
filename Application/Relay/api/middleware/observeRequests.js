/** Logs and measures each request by its route pattern; a URL can hold an idempotency key. */
export const observeRequests =
  ({ logger, metrics }) =>
  (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.on('finish', () => {
      const { method, route } = request;
      const labels = { method, route: route?.path ?? 'none', status: response.statusCode };
      const durationMs = Math.round(stopTimer(labels) * 1000);
      // Polls and health checks would dominate the log.
      const level = method === 'GET' && labels.status < 400 ? 'debug' : 'info';
      logger[level]({ ...labels, durationMs }, 'Request finished');
    });
    next();
  };
