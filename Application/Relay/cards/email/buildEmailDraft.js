import { DateTime } from 'luxon';
import { foldText } from '../common/foldText.js';
import { findMeetingTitle } from '../meeting/findMeetingTitle.js';
import { parseMeeting } from '../meeting/parseMeeting.js';
import { findDecisions } from './findDecisions.js';
import { TEMPLATES_BY_LANGUAGE } from './templates.js';

// The app's name for a capture that has no title of its own: "Meeting", "Meeting 8 Jan".
const DEFAULT_TITLE_PATTERN = /^(new |untitled )?meeting\W*((\p{L}+ )?\d.*)?$/iu;

// A line break in a subject would start a new mail header.
const collapseWhitespace = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const formatTask = ({ text, dueDate }, template, language) => {
  const line = `- ${collapseWhitespace(text)}`;
  if (!dueDate) return line;
  const locale = language === 'en' ? 'en-GB' : language;
  const date = DateTime.fromISO(dueDate, { zone: 'utc', locale }).toLocaleString(
    DateTime.DATE_FULL,
  );
  return `${line} (${template.due} ${date})`;
};

/** Returns `{owner, tasks}` groups in order of first appearance, with unassigned tasks last. */
const groupByOwner = (tasks) => {
  const groups = new Map();
  for (const task of tasks) {
    const owner = collapseWhitespace(task.owner ?? '');
    const key = foldText(owner);
    if (!groups.has(key)) groups.set(key, { owner, tasks: [] });
    groups.get(key).tasks.push(task);
  }
  return [...groups.values()].sort((first, second) => !first.owner - !second.owner);
};

const formatOpenTasks = (openTasks, template, language) => {
  if (openTasks.length === 0) return template.noTasks;
  const groups = groupByOwner(openTasks);
  const hasOwners = groups[0].owner !== '';
  const paragraphs = groups.map(({ owner, tasks }) => {
    const lines = tasks.map((task) => formatTask(task, template, language));
    return (hasOwners ? [owner || template.unassigned, ...lines] : lines).join('\n');
  });
  return [`${template.openTasks}:`, ...paragraphs].join(hasOwners ? '\n\n' : '\n');
};

const formatList = (heading, items) =>
  items.length > 0 &&
  [`${heading}:`, ...items.map((item) => `- ${collapseWhitespace(item)}`)].join('\n');

const selectTopic = (title, meeting) => {
  const userTitle = collapseWhitespace(title ?? '');
  return userTitle && !DEFAULT_TITLE_PATTERN.test(userTitle)
    ? userTitle
    : findMeetingTitle(meeting);
};

/**
 * Builds `{subject, body}`. Decisions come from the meeting's text; tasks come only from
 * `actionItems`, the checklist as the user has edited it.
 */
export const buildEmailDraft = ({ pages, transcript, title, actionItems = [] }) => {
  const meeting = parseMeeting({ pages, transcript });
  const language = meeting.language in TEMPLATES_BY_LANGUAGE ? meeting.language : 'en';
  const template = TEMPLATES_BY_LANGUAGE[language];
  const completedTasks = actionItems
    .filter(({ done }) => done)
    .map(({ text, owner }) => (owner ? `${text} (${owner})` : text));
  const paragraphs = [
    template.greeting,
    template.introduction,
    formatList(template.decisions, findDecisions(meeting)),
    formatOpenTasks(
      actionItems.filter(({ done }) => !done),
      template,
      language,
    ),
    formatList(template.completedTasks, completedTasks),
    template.closing,
  ];
  return {
    subject: `${template.subject}: ${selectTopic(title, meeting) ?? template.untitled}`,
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
};
