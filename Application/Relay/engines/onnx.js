// onnxruntime reads this variable when its native library loads, hence the dynamic import.
process.env.ORT_DISABLE_TELEMETRY = '1';
const { InferenceSession, Tensor } = await import('onnxruntime-node');

const LOG_SEVERITY_ERROR = 3;

export { Tensor };

export const createSession = (modelBytes, threadCount, options) =>
  InferenceSession.create(modelBytes, {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // Every input has a different shape, so cached memory patterns would only accumulate.
    enableMemPattern: false,
    logSeverityLevel: LOG_SEVERITY_ERROR,
    // Spinning threads would take cores from the other engine processes.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    ...options,
  });
