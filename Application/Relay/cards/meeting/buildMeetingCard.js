import { RelayError } from '@pocketcue/contract/errors.js';
import { appendTaskTopic } from './createActionItem.js';
import { findMeetingTitle } from './findMeetingTitle.js';
import { mergeRepeatedTasks } from './mergeRepeatedTasks.js';
import { isClosedEntry, parseNoteTask } from './notes/parseNoteTask.js';
import { parseMeeting } from './parseMeeting.js';
import { extractClauseTasks } from './speech/extractClauseTasks.js';
import { extractSentenceTasks } from './speech/extractSentenceTasks.js';

const FULL_SENTENCE_PATTERN = /^(i|we|you|please|need to)\b/i;

const extractProseTasks = (sentences, context) =>
  context.language === 'en'
    ? extractSentenceTasks(sentences, context)
    : extractClauseTasks(sentences, context);

const extractEntryTasks = (entry, context) => {
  if (isClosedEntry(entry)) return [];
  const proseTasks = extractProseTasks(entry.sentences, context);
  if (entry.section === 'discussion') return proseTasks.filter(({ owner }) => owner);

  const isProse = entry.sentences.length > 1 || FULL_SENTENCE_PATTERN.test(entry.text);
  if (isProse && (proseTasks.length > 0 || entry.section !== 'task')) return proseTasks;
  const noteTask = parseNoteTask(entry, context);
  return noteTask ? [noteTask] : proseTasks;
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
  return {
    title: findMeetingTitle(meeting),
    actionItems: mergeRepeatedTasks(tasks).map(appendTaskTopic),
  };
};
