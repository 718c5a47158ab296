import { UserFacingError } from '../../../tools/rules/errors';
import { createDatabase } from '../../../tools/services/database';
import { removeDeviceStorage, resetDeviceState } from '../../support/deviceState';
import { createModel } from './faultModel';
import { startProcess, startSimulation } from './queueHarness';

const DISK_FULL_MESSAGE = 'database or disk is full';
const LOCAL_WRITE_METHODS = ['runAsync', 'setItem', 'importFile'];
const WRITE_METHODS = [
  ...LOCAL_WRITE_METHODS,
  ...['execAsync', 'remove', 'schedule', 'cancel'],
  ...['structure', 'transcribe', 'cancelJob', 'releaseJob', 'deleteJobs'],
];

const SAVED_RESULTS_SQL = `SELECT resultJson ->> 'title' AS resultId FROM results
  UNION ALL SELECT subject FROM emailDrafts`;

const isExpectedError = (error) =>
  error instanceof UserFacingError || error.message === DISK_FULL_MESSAGE;

/** Starts a new device whose app relaunches after each injected kill. */
export const startFaultSimulation = () => {
  removeDeviceStorage();
  resetDeviceState();
  const relay = startSimulation();
  const savedResultIds = new Set();
  const unexpectedErrors = [];
  const observedDatabase = createDatabase();
  let appProcess;
  let scheduledFault = null;
  let abandonAction = () => {};

  const killProcess = () => {
    appProcess.kill();
    unexpectedErrors.push(...appProcess.errors.filter((error) => !isExpectedError(error)));
    abandonAction();
  };

  const beforeCall = (methodName) => {
    const affectedMethods = scheduledFault?.kind === 'kill' ? WRITE_METHODS : LOCAL_WRITE_METHODS;
    if (!scheduledFault || !affectedMethods.includes(methodName)) return;
    scheduledFault.writeCount -= 1;
    if (scheduledFault.writeCount >= 0) return;
    const { kind } = scheduledFault;
    scheduledFault = null;
    if (kind === 'diskFull') throw new Error(DISK_FULL_MESSAGE);
    killProcess();
    launchProcess();
  };

  const afterCall = async (methodName, [sql]) => {
    if (sql !== 'COMMIT') return;
    const rows = await observedDatabase.getAllAsync(SAVED_RESULTS_SQL, []);
    for (const { resultId } of rows) savedResultIds.add(resultId);
  };

  const launchProcess = () => {
    appProcess = startProcess({ beforeCall, afterCall });
  };
  launchProcess();

  return {
    model: createModel(),
    relay,
    /** The ID of every result that was ever committed on the phone. */
    savedResultIds,
    unexpectedErrors,
    killProcess,
    getServices: () => appProcess.services,
    enterForeground: () => {
      appProcess.enterForeground();
    },
    /** Injects the fault `kind` (null for none) after `writeCount` further writes. */
    scheduleFault: (kind, writeCount) => {
      scheduledFault = kind && { kind, writeCount };
    },
    /** Resolves `{ isSuccess, value }` when `action(services)` ends or the process is killed. */
    runAction: (action) =>
      new Promise((resolve, reject) => {
        abandonAction = () => resolve({ isSuccess: false });
        action(appProcess.services).then(
          (value) => resolve({ isSuccess: true, value }),
          (error) => (isExpectedError(error) ? resolve({ isSuccess: false }) : reject(error)),
        );
      }),
  };
};
