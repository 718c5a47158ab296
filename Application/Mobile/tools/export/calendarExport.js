import ICAL from 'ical.js';

// A line holds 75 bytes, and ical.js does not count the space that starts a continuation.
ICAL.foldLength = 74;

// RFC 5545 text allows no control characters other than the tab and an escaped line break.
const removeControlCharacters = (text) =>
  text.replace(/\r\n?/g, '\n').replace(/(?![\t\n])\p{Cc}/gu, ' ');

const formatDescription = ({ captureTitle, owner, computedFrom, lowConfidence }) =>
  [
    `From: ${captureTitle}`,
    owner && `Owner: ${owner}`,
    computedFrom,
    lowConfidence && 'Check this date against the original.',
  ]
    .filter(Boolean)
    .join('\n');

const buildEvent = (entry, now) => {
  const event = new ICAL.Component('vevent');
  // With a stable UID, importing again updates the event.
  event.addPropertyWithValue('uid', entry.id);
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
  event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(entry.date));
  event.addPropertyWithValue('duration', ICAL.Duration.fromData({ days: 1 }));
  event.addPropertyWithValue('summary', removeControlCharacters(entry.summary));
  event.addPropertyWithValue('description', removeControlCharacters(formatDescription(entry)));
  event.addPropertyWithValue('transp', 'TRANSPARENT');
  return event;
};

/** Returns an iCalendar file. Tasks are all-day events too, as most calendar apps ignore VTODO. */
export const formatCalendar = (entries, now) => {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Pocketcue//Pocketcue//EN');
  for (const entry of entries) calendar.addSubcomponent(buildEvent(entry, now));
  return `${calendar.toString()}\r\n`;
};
