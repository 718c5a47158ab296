import { RelayError } from '@pocketcue/contract/errors.js';
import { findMeetingTitle } from './findMeetingTitle.js';
import { mergeRepeatedTasks } from './mergeRepeatedTasks.js';
import { isExcludedEntry, parseNoteTask } from './notes/parseNoteTask.js';
import { parseMeeting } from './parseMeeting.js';
import { extractClauseTasks } from './speech/extractClauseTasks.js';
import { extractSentenceTasks } from './speech/extractSentenceTasks.js';

const extractProseTasks = (sentences, context) =>
  context.language === 'en'
    ? extractSentenceTasks(sentences, context)
    : extractClauseTasks(sentences, context);

const extractEntryTasks = (entry, context) => {
  if (isExcludedEntry(entry)) return [];
  const task = parseNoteTask(entry, context);
  return task ? [task] : extractProseTasks(entry.sentences, context);
};

/** Builds `{title, actionItems}` from a transcript, pasted notes or photographed pages. */
export const buildMeetingCard = ({ pages, transcript, capturedOn }) => {
  if (!pages.some(({ lines }) => lines.some(({ text }) => /\p{L}/u.test(text)))) {
    throw new RelayError('no_text', 'There are no words in this capture to take tasks from.');
  }
  const meeting = parseMeeting({ pages, transcript });
  const context = { capturedOn, language: meeting.language };
  const tasks =
    meeting.entries.length > 0
      ? meeting.entries.flatMap((entry) => extractEntryTasks(entry, context))
      : extractProseTasks(meeting.sentences, context);
  return { title: findMeetingTitle(meeting), actionItems: mergeRepeatedTasks(tasks) };
};
