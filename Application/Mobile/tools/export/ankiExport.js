// Every field is quoted, since Anki reads an unquoted line that starts with "#" as a comment.
const quoteField = (text) => `"${text.replaceAll('"', '""')}"`;

// A line break would end the header, and "::" would create a subdeck.
const formatDeckName = (title) => title.replace(/\s+/g, ' ').replace(/:{2,}/g, ':');

/**
 * Returns a study set in Anki's text import format. With the GUID column, importing the set again
 * updates its notes, and two cards with the same front remain two notes.
 */
export const formatAnkiDeck = ({ title, flashcards }) => {
  const lines = [
    '#separator:Tab',
    '#html:false',
    '#notetype:Basic',
    `#deck:${formatDeckName(title)}`,
    '#guid column:3',
    ...flashcards.map(({ front, back, id }) => [front, back, id].map(quoteField).join('\t')),
  ];
  return `${lines.join('\n')}\n`;
};
