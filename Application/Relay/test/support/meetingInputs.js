import { buildMeetingCard } from '../../cards/meeting/buildMeetingCard.js';
import { createTextInput } from './cardInputs.js';

export const SMALL_TALK = 'We had a quiet week, and you can tell that the office is warmer.';

// Small talk keeps the lines under test out of the opening and the close, which score differently.
export const createMeeting = (...lines) =>
  createTextInput(SMALL_TALK, SMALL_TALK, ...lines, SMALL_TALK, SMALL_TALK);

export const extractItems = (...lines) => buildMeetingCard(createMeeting(...lines)).actionItems;

export const extractTexts = (...lines) => extractItems(...lines).map(({ text }) => text);
