import { FREE_ACTIONS_PER_MONTH } from '@pocketcue/contract/limits.js';

export const hasAllowance = (usage) => usage.unlimited || usage.advancedUsed < usage.limit;

/** Returns the mirrored `usage` (or null) as of the date `today`: a new month starts at zero. */
export const getCurrentUsage = (usage, today) => {
  const periodMonth = today.slice(0, 'YYYY-MM'.length);
  if (usage && usage.periodMonth >= periodMonth) return usage;
  return {
    limit: FREE_ACTIONS_PER_MONTH,
    unlimited: false,
    ...usage,
    periodMonth,
    advancedUsed: 0,
  };
};
