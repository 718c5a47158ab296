import { RelayError } from '@pocketcue/contract/errors.js';
import { FREE_ACTIONS_PER_MONTH } from '@pocketcue/contract/limits.js';
import fixtures from './fixtures.json';

const RESPONSE_DELAY_MS = 1000;

/** The relay interface over fixtures. `setBehavior` takes "fixtures", "error" or "limit". */
export const createFakeRelay = () => {
  let behavior = 'fixtures';
  let advancedUsed = 0;
  let unlimited = false;

  const getUsage = async () => ({
    periodMonth: new Date().toISOString().slice(0, 7),
    advancedUsed: behavior === 'limit' ? FREE_ACTIONS_PER_MONTH : advancedUsed,
    limit: FREE_ACTIONS_PER_MONTH,
    unlimited,
  });

  const simulateJob = async (step, { onProgress, signal }) => {
    const usage = await getUsage();
    if (!unlimited && usage.advancedUsed >= usage.limit) {
      throw Object.assign(new RelayError('quota_exceeded', 'No free actions are left.'), { usage });
    }
    onProgress({ step, progress: 0.5 });
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    if (signal.aborted) throw new Error(`Step "${step}" was aborted`);
    if (behavior === 'error')
      throw new RelayError('internal_error', 'The fake relay is set to fail.');
  };

  const relay = {
    getUsage,
    structure: async ({ type }, context) => {
      await simulateJob('structuring', context);
      if (!unlimited) advancedUsed += 1;
      return { resultJson: JSON.stringify(fixtures.results[type]), usage: await getUsage() };
    },
    transcribe: async (request, context) => {
      await simulateJob('transcription', context);
      return fixtures.transcription;
    },
    verifyEntitlement: async ({ receipt }) => {
      unlimited = true;
      return { active: true, productId: receipt, expiresAt: null };
    },
    getHealth: async () => ({
      status: 'ok',
      models: [],
      spokenLanguages: ['en'],
      targetLanguages: ['en'],
    }),
    cancelJob: async () => null,
    releaseJob: async () => {},
    deleteJobs: async () => {},
  };

  const setBehavior = (nextBehavior) => {
    behavior = nextBehavior;
  };
  return { relay, setBehavior };
};
