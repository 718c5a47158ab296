import { OPTION_LETTERS } from '../../constants/optionLetters';
import { ALLERGEN_LABELS } from '../format/dietary';
import { formatPrice } from '../format/prices';

const DISCLAIMER = 'Made with Pocketcue. AI results may contain errors — verify important details.';

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

const formatEntry = (...lines) => joinParts(lines, '\n   ');

const formatNotes = (...notes) => {
  const text = joinParts(notes, ', ');
  return text && ` (${text})`;
};

const formatConfidence = ({ lowConfidence }) => lowConfidence && 'check this';

const formatAllergens = ({ allergens, printedAllergens }) => {
  const labels = allergens.map(
    (allergen) =>
      ALLERGEN_LABELS[allergen] + formatNotes(!printedAllergens.includes(allergen) && 'likely'),
  );
  return `Allergens: ${labels.join(', ') || 'Not known, ask staff'}`;
};

const formatDish = (dish) => {
  const { rank, originalName, translatedName } = dish;
  const name = originalName + formatNotes(translatedName !== originalName && translatedName);
  const heading = joinParts([name, formatPrice(dish)], ' — ');
  return formatEntry(
    `${rank ? `${rank}.` : '-'} ${heading}${formatNotes(formatConfidence(dish))}`,
    dish.description,
    formatAllergens(dish),
    `Say: ${dish.phrase}${formatNotes(dish.phraseTranslit)}`,
  );
};

const formatActionItem = ({ done, text, owner, dueDate }) =>
  `[${done ? 'x' : ' '}] ${text}${formatNotes(owner, dueDate && `due ${dueDate}`)}`;

const formatFlashcard = ({ front, back }) => formatEntry(`- ${front}`, back);

const formatQuizQuestion = ({ question, options, correctIndex }, index) =>
  formatEntry(
    `${index + 1}. ${question}`,
    ...options.map((option, optionIndex) => `${OPTION_LETTERS[optionIndex]}) ${option}`),
    `Answer: ${OPTION_LETTERS[correctIndex]}`,
  );

const formatKeyFact = (fact) =>
  `- ${fact.label}: ${fact.value}${formatNotes(formatConfidence(fact))}`;

const formatAttentionItem = ({ text, severity }) =>
  severity === 'warning' ? `- Warning: ${text}` : `- ${text}`;

const formatKeyDate = (item) =>
  `- ${item.label}: ${item.date}${formatNotes(item.computedFrom, formatConfidence(item))}`;

const formatSection = (heading, items, formatItem) =>
  items.length > 0 && [heading, ...items.map(formatItem)].join('\n');

/** Returns a card as plain text. The allergy profile has no effect on it. */
export const formatCardText = (card) => {
  const rankedDishes = card.dishes.filter((dish) => dish.rank !== null);
  const otherDishes = card.dishes.filter((dish) => dish.rank === null);
  const sections = [
    formatSection('Suggested dishes', rankedDishes, formatDish),
    formatSection('Also on the menu', otherDishes, formatDish),
    formatSection('Action items', card.actionItems, formatActionItem),
    formatSection('Flashcards', card.flashcards, formatFlashcard),
    formatSection('Quiz', card.quizQuestions, formatQuizQuestion),
    formatSection('Key facts', card.keyFacts, formatKeyFact),
    formatSection('Needs attention', card.attentionItems, formatAttentionItem),
    formatSection('Important dates', card.keyDates, formatKeyDate),
  ];
  return joinParts([card.title, ...sections, DISCLAIMER], '\n\n');
};
