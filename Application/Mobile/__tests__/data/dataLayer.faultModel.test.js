import * as fc from 'fast-check';
import { getCard } from '../../tools/db/cardStore';
import { listReminders } from '../../tools/db/reminderStore';
import { listMediaPaths } from '../../tools/rules/mediaPaths';
import { hasAllowance } from '../../tools/rules/usage';
import { device } from '../support/device';
import { readTable, searchLibrary } from './support/dataServices';
import { CAPTURE_METHODS, COMMANDS } from './support/faultModel';
import { startFaultSimulation } from './support/faultSimulation';
import { JOB_DURATION_MS } from './support/ledgerRelay';
import { advanceTime, setOnline, settleQueue } from './support/queueHarness';
import { grantUploadConsent } from './support/seedCapture';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 20);
const TIMEOUT_PER_RUN_MS = 20_000;

const COMMAND_WEIGHTS = {
  capture: 10,
  killBeforeWrite: 10,
  editItem: 6,
  regenerate: 6,
  deleteAll: 1,
};
const DEFAULT_COMMAND_WEIGHT = 3;
const RELAY_FAULTS = [
  'internal_error',
  'lostRequest',
  'lostResponse',
  'malformedResult',
  'no_text',
  'overloaded',
];

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(COMMANDS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: COMMAND_WEIGHTS[name] ?? DEFAULT_COMMAND_WEIGHT,
    })),
  ),
  delayMs: fc.constantFrom(null, 0, JOB_DURATION_MS / 2, JOB_DURATION_MS * 3),
  fault: fc.constantFrom(...RELAY_FAULTS),
  index: fc.nat(99),
  isEnabled: fc.constantFrom(true, true, false),
  method: fc.constantFrom(...Object.keys(CAPTURE_METHODS)),
  timeZone: fc.constantFrom('Europe/Lisbon', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
  writeCount: fc.nat(50),
});

const endFaults = async (simulation) => {
  simulation.scheduleFault(null);
  simulation.relay.isReachable = true;
  setOnline(true);
  await simulation.runAction(grantUploadConsent);
  simulation.enterForeground();
  await settleQueue();
};

const expectNothingLost = async ({ model }, services) => {
  const storedIds = (await readTable(services, 'captures')).map(({ id }) => id);
  expect(storedIds).toEqual(expect.arrayContaining([...model.captureIds]));
  expect(storedIds.filter((id) => model.deletedIds.has(id))).toEqual([]);

  for (const { captureId, listName, itemId, fieldName, acceptedValues } of model.edits.values()) {
    if (!model.captureIds.has(captureId)) continue;
    const card = await getCard(services, captureId);
    const record = listName ? card[listName].find(({ id }) => id === itemId) : card;
    const value = record?.[fieldName];
    expect(acceptedValues).toContain(value);
    if (typeof value !== 'string') continue;
    expect((await searchLibrary(services, value)).map(({ id }) => id)).toContain(captureId);
  }
};

const expectNothingStuck = async ({ relay }, services) => {
  const isStuck = ({ status, isPaused, isDraft }) =>
    status === 'processing' ||
    (status === 'pending' && !isPaused && !isDraft && hasAllowance(relay.getUsage()));
  expect((await readTable(services, 'captures')).filter(isStuck)).toEqual([]);

  // Only a transcription is kept, for the Retry of its failed capture.
  const jobs = await readTable(services, 'jobs');
  expect(jobs.filter(({ kind, state }) => kind !== 'transcribe' || state !== 'active')).toEqual([]);
  const storedKeys = jobs.map(({ idempotencyKey }) => idempotencyKey);
  expect(storedKeys).toEqual(expect.arrayContaining([...relay.jobs.keys()]));
};

const expectNothingOrphaned = async (services) => {
  const captures = await readTable(services, 'captures');
  expect(device.listDocuments()).toEqual(captures.flatMap(listMediaPaths).sort());

  const items = await listReminders(services, new Date());
  const notifications = await services.reminders.listScheduled();
  expect(new Map(notifications.map(({ id, fireAt }) => [id, fireAt.toISOString()]))).toEqual(
    new Map(items.map(({ reminderId, reminderAt }) => [reminderId, reminderAt])),
  );
  for (const item of items) expect(item.reminderBasis.timeZone).toBe(device.locale.timeZone);
};

const runScenario = async (commands) => {
  const simulation = startFaultSimulation();
  try {
    await simulation.runAction(grantUploadConsent);
    for (const command of commands) {
      await COMMANDS[command.name](simulation, command);
      if (command.delayMs !== null) await advanceTime(command.delayMs);
    }
    await endFaults(simulation);

    const services = simulation.getServices();
    await expectNothingLost(simulation, services);
    await expectNothingStuck(simulation, services);
    await expectNothingOrphaned(services);
    expect(new Set(simulation.relay.charges.keys())).toEqual(simulation.savedResultIds);
  } finally {
    simulation.killProcess();
  }
  expect(simulation.unexpectedErrors).toEqual([]);
};

test(
  'random faults lose nothing, orphan nothing, and charge only for saved results',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(commandArbitrary, { maxLength: 80, size: 'max' }), runScenario),
      { seed: SEED, numRuns: RUN_COUNT, unbiased: true, includeErrorInReport: true },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
