import { OPTION_LETTERS } from '../../constants/optionLetters';
import { ALLERGEN_LABELS, DIET_CONFLICT_LABELS } from '../../tools/format/dietary';
import InlineChoiceField from '../Common/InlineEdit/InlineChoiceField';
import InlineDateField from '../Common/InlineEdit/InlineDateField';
import InlineOptionsField from './Study/InlineOptionsField';

const createMultipleChoiceField = (name, label, choiceLabels) => ({
  name,
  label,
  Field: InlineChoiceField,
  choices: Object.entries(choiceLabels),
  isMultiple: true,
  emptyValue: [],
});

/** For each list of a card: what the user calls one item, the field that names it, and its form. */
export const ITEM_FORMS = {
  dishes: {
    noun: 'dish',
    nameField: 'originalName',
    // These start as the dish's name, so the form for a new dish leaves them out.
    derivedFields: ['translatedName', 'phrase', 'phraseTranslit'],
    fields: [
      { name: 'originalName', label: 'Name on the menu', autoCorrect: false },
      { name: 'translatedName', label: 'Translation' },
      { name: 'price', label: 'Price', inputMode: 'decimal', multiline: false, isHalfWidth: true },
      {
        name: 'currency',
        label: 'Currency',
        autoCapitalize: 'characters',
        autoCorrect: false,
        multiline: false,
        isHalfWidth: true,
      },
      { name: 'description', label: 'Description' },
      createMultipleChoiceField('allergens', 'Allergens', ALLERGEN_LABELS),
      createMultipleChoiceField('dietConflicts', 'Diet', DIET_CONFLICT_LABELS),
      { name: 'phrase', label: 'Phrase to say', autoCorrect: false },
      { name: 'phraseTranslit', label: 'Pronunciation', autoCorrect: false },
    ],
  },
  actionItems: {
    noun: 'task',
    nameField: 'text',
    fields: [
      { name: 'text', label: 'Task' },
      { name: 'owner', label: 'Owner', autoCapitalize: 'words' },
      { name: 'dueDate', label: 'Due date', Field: InlineDateField, isOptional: true },
    ],
  },
  flashcards: {
    noun: 'flashcard',
    nameField: 'front',
    fields: [
      { name: 'front', label: 'Front', allowsLineBreaks: true },
      { name: 'back', label: 'Back', allowsLineBreaks: true },
    ],
  },
  quizQuestions: {
    noun: 'question',
    nameField: 'question',
    fields: [
      { name: 'question', label: 'Question' },
      { name: 'options', Field: InlineOptionsField, emptyValue: OPTION_LETTERS.map(() => '') },
      {
        name: 'correctIndex',
        label: 'Correct answer',
        Field: InlineChoiceField,
        choices: [...OPTION_LETTERS.entries()],
        emptyValue: 0,
      },
      { name: 'explanation', label: 'Explanation' },
    ],
  },
  keyFacts: {
    noun: 'fact',
    nameField: 'label',
    fields: [
      { name: 'label', label: 'Label' },
      { name: 'value', label: 'Value' },
    ],
  },
  attentionItems: {
    noun: 'note',
    nameField: 'text',
    fields: [
      { name: 'text', label: 'Note' },
      {
        name: 'severity',
        label: 'Importance',
        Field: InlineChoiceField,
        choices: Object.entries({ info: 'Information', warning: 'Warning' }),
        emptyValue: 'info',
      },
    ],
  },
  keyDates: {
    noun: 'date',
    nameField: 'label',
    fields: [
      { name: 'label', label: 'Label' },
      { name: 'date', label: 'Date', Field: InlineDateField },
    ],
  },
};
