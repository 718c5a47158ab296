// Ease is an integer count of hundredths: accumulated float error changes rounded intervals.
const EASE_SCALE = 100;
const INITIAL_EASE = 250;
const AGAIN_EASE_PENALTY = 20;
const EASY_EASE_BONUS = 15;
const EASY_INTERVAL_PERCENT = 130;
const DAY_MS = 24 * 60 * 60 * 1000;

export const MIN_EASE = 130;
export const MAX_INTERVAL_DAYS = 36_500;

const createSchedule = (exactIntervalDays, easeHundredths, now) => {
  const intervalDays = Math.min(Math.round(exactIntervalDays), MAX_INTERVAL_DAYS);
  const dueAt = new Date(now.getTime() + intervalDays * DAY_MS).toISOString();
  return { intervalDays, easeHundredths, dueAt };
};

export const createInitialSchedule = (now) => createSchedule(0, INITIAL_EASE, now);

/** Returns the schedule that each grade would give the flashcard. */
export const getReviewOutcomes = ({ intervalDays, easeHundredths }, now) => {
  const scaledInterval = Math.max(1, intervalDays) * easeHundredths;
  return {
    again: createSchedule(1, Math.max(MIN_EASE, easeHundredths - AGAIN_EASE_PENALTY), now),
    good: createSchedule(scaledInterval / EASE_SCALE, easeHundredths, now),
    easy: createSchedule(
      (scaledInterval * EASY_INTERVAL_PERCENT) / (EASE_SCALE * 100),
      easeHundredths + EASY_EASE_BONUS,
      now,
    ),
  };
};
