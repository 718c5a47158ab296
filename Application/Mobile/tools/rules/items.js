import { NO_REMINDER } from './reminderTime';
import { createInitialSchedule } from './reviewSchedule';
import { foldSearchText } from './searchText';

/**
 * The item lists of a card; each name is also a table name. `identityFields` recognize an item
 * across regenerations, most significant first. `getDefaults` completes a new item.
 */
export const ITEM_LISTS = {
  dishes: {
    captureType: 'menu',
    identityFields: ['originalName', 'price'],
    searchFields: ['originalName', 'translatedName', 'description'],
    getDefaults: ({ originalName }) => ({
      rank: null,
      translatedName: originalName,
      description: null,
      price: null,
      currency: null,
      allergens: [],
      printedAllergens: [],
      dietConflicts: [],
      phrase: originalName,
      phraseTranslit: null,
      reason: null,
      lowConfidence: false,
      savedToTrip: false,
      savedAt: null,
    }),
  },
  actionItems: {
    captureType: 'meeting',
    identityFields: ['text', 'owner'],
    searchFields: ['text', 'owner'],
    dateField: 'dueDate',
    getDefaults: () => ({
      owner: null,
      dueDate: null,
      computedFrom: null,
      done: false,
      ...NO_REMINDER,
    }),
  },
  flashcards: {
    captureType: 'study',
    identityFields: ['front', 'back'],
    searchFields: ['front', 'back'],
    getDefaults: (values, now) => createInitialSchedule(now),
  },
  quizQuestions: {
    captureType: 'study',
    identityFields: ['question'],
    searchFields: ['question', 'options', 'explanation'],
    getDefaults: () => ({ explanation: null }),
  },
  keyFacts: {
    captureType: 'document',
    identityFields: ['label', 'value'],
    searchFields: ['label', 'value'],
    getDefaults: () => ({ lowConfidence: false }),
  },
  attentionItems: {
    captureType: 'document',
    identityFields: ['text'],
    searchFields: ['text'],
    getDefaults: () => ({ severity: 'info' }),
  },
  keyDates: {
    captureType: 'document',
    identityFields: ['date', 'label'],
    searchFields: ['label', 'date'],
    dateField: 'date',
    getDefaults: () => ({ computedFrom: null, lowConfidence: false, ...NO_REMINDER }),
  },
};

export const LIST_NAMES = Object.keys(ITEM_LISTS);

export const getListNames = (captureType) =>
  LIST_NAMES.filter((listName) => ITEM_LISTS[listName].captureType === captureType);

/** Returns the folded identity fields of `item`. */
export const getItemIdentity = (listName, item) =>
  ITEM_LISTS[listName].identityFields.map((field) => foldSearchText(item[field] ?? '').trim());

/** Returns a complete item, apart from its `position`, from generated or typed `values`. */
export const createItem = (listName, values, { id, captureId, now }) => ({
  id,
  captureId,
  createdAt: now.toISOString(),
  isEdited: false,
  originalIdentity: getItemIdentity(listName, values),
  source: null,
  ...ITEM_LISTS[listName].getDefaults(values, now),
  ...values,
});

const VERIFIABLE_FIELDS = ['originalName', 'price', 'value', 'date', 'dueDate'];

/** Returns the changes that make the phrase of `dish` use its corrected `name`. */
const getPhraseChanges = ({ originalName, phrase }, name) => {
  const escapedName = originalName.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  // The name must not match inside a word of the sentence, as "Ei" would in "ein".
  const namePattern = new RegExp(`(?<![a-z])${escapedName}(?![a-z])`, 'i');
  if (!namePattern.test(phrase)) return {};
  // Only the relay can transliterate, and the stored transliteration spells the previous name.
  return { phrase: phrase.replace(namePattern, () => name), phraseTranslit: null };
};

/** Returns the user's `changes` to `item` together with those to the fields derived from them. */
export const getEditChanges = (item, changes) => {
  const phraseChanges = changes.originalName && getPhraseChanges(item, changes.originalName);
  const result = { ...phraseChanges, ...changes, isEdited: true };
  if (VERIFIABLE_FIELDS.some((field) => field in changes)) {
    if (item.lowConfidence) result.lowConfidence = false;
    if (item.computedFrom) result.computedFrom = null;
  }
  if (changes.allergens) {
    result.printedAllergens = item.printedAllergens.filter((allergen) =>
      changes.allergens.includes(allergen),
    );
  }
  return result;
};
