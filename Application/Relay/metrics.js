import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

export const createMetrics = () => {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  return {
    registry,
    requestDuration: new Histogram({
      name: 'pocketcue_http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    jobDuration: new Histogram({
      name: 'pocketcue_job_duration_seconds',
      help: 'Duration of jobs, including time in the queue',
      labelNames: ['kind', 'outcome'],
      buckets: [0.25, 0.5, 1, 2, 5, 10, 30, 60, 300, 1800],
      registers,
    }),
    engineTasks: new Gauge({
      name: 'pocketcue_engine_tasks',
      help: 'Engine tasks by lane and state',
      labelNames: ['lane', 'state'],
      registers,
    }),
    workerCrashes: new Counter({
      name: 'pocketcue_worker_crashes_total',
      help: 'Worker processes that exited unexpectedly',
      registers,
    }),
  };
};
