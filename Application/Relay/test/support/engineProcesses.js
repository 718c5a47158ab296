import { isProcessRunning } from '../../jobs/uploadFiles.js';
import { waitUntil } from './waitUntil.js';

export const listWorkerPids = ({ logEntries }, pool) =>
  logEntries
    .filter((entry) => entry.msg === 'Worker is ready' && entry.pool === pool)
    .map(({ workerPid }) => workerPid)
    .filter(isProcessRunning);

/**
 * Suspends the relay's worker for `step`, so that its next job stays running as long as the test
 * needs. Resolves to {pid, resume}; the process also resumes when the test ends.
 */
export const suspendEngine = async (testContext, relay, step = 'structuring') => {
  const pid = await waitUntil(() => listWorkerPids(relay, step)[0]);
  const resume = () => isProcessRunning(pid) && process.kill(pid, 'SIGCONT');
  process.kill(pid, 'SIGSTOP');
  testContext.after(resume);
  return { pid, resume };
};

export const waitForExit = (pid) => waitUntil(() => !isProcessRunning(pid));
