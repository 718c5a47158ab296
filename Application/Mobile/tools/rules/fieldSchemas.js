import { ALLERGENS, DIETS } from '@pocketcue/contract/dietary.js';
import { currencySchema, dateSchema, priceSchema } from '@pocketcue/contract/fields.js';
import {
  MAX_ACTION_ITEM_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TRIP_NAME_LENGTH,
  QUIZ_OPTION_COUNT,
} from '@pocketcue/contract/limits.js';
import { z } from 'zod';
import { UserFacingError } from './errors';
import { parseTypedPrice } from './typedPrice';

const MAX_FIELD_LENGTH = 5000;
const MAX_EMAIL_BODY_LENGTH = 100_000;
const REQUIRED_MESSAGE = 'This can’t be empty.';
const RANK_MESSAGE = 'Enter a whole number from 1 up.';
const PRICE_MESSAGE = 'Enter a price such as 12.50.';

const limitLength = (schema, maxLength) =>
  schema.max(maxLength, `Use ${maxLength} characters or fewer.`);

const createTextSchema = (maxLength) =>
  limitLength(z.string(REQUIRED_MESSAGE).trim().min(1, REQUIRED_MESSAGE), maxLength);

const isBlank = (input) => input == null || (typeof input === 'string' && input.trim() === '');

const allowBlank = (schema) =>
  z.preprocess((input) => (isBlank(input) ? null : input), schema.nullable());

const withMessage = (schema, message) =>
  z.custom((value) => schema.safeParse(value).success, message);

const requiredText = createTextSchema(MAX_FIELD_LENGTH);
const optionalText = allowBlank(requiredText);
const requiredDate = requiredText.pipe(withMessage(dateSchema, 'Enter a date such as 2027-03-31.'));
const optionalDate = allowBlank(requiredDate);

const FIELD_SCHEMAS = {
  capture: { title: createTextSchema(MAX_TITLE_LENGTH) },
  trip: {
    name: createTextSchema(MAX_TRIP_NAME_LENGTH),
    destination: allowBlank(createTextSchema(MAX_TITLE_LENGTH)),
    startDate: optionalDate,
    endDate: optionalDate,
  },
  emailDraft: { subject: requiredText, body: createTextSchema(MAX_EMAIL_BODY_LENGTH) },
  dishes: {
    rank: z.coerce.number(RANK_MESSAGE).int(RANK_MESSAGE).min(1, RANK_MESSAGE),
    originalName: requiredText,
    translatedName: requiredText,
    description: optionalText,
    price: allowBlank(withMessage(priceSchema, PRICE_MESSAGE)),
    currency: allowBlank(
      requiredText
        .toUpperCase()
        .pipe(withMessage(currencySchema, 'Enter a three-letter code such as EUR.')),
    ),
    allergens: z.array(z.enum(ALLERGENS)),
    dietConflicts: z.array(z.enum(DIETS)),
    phrase: requiredText,
    phraseTranslit: optionalText,
    reason: optionalText,
  },
  actionItems: {
    text: createTextSchema(MAX_ACTION_ITEM_LENGTH),
    owner: optionalText,
    dueDate: optionalDate,
  },
  flashcards: { front: requiredText, back: requiredText },
  quizQuestions: {
    question: requiredText,
    options: z.array(requiredText).length(QUIZ_OPTION_COUNT, `Give ${QUIZ_OPTION_COUNT} answers.`),
    correctIndex: withMessage(z.int().min(0).lt(QUIZ_OPTION_COUNT), 'Choose the correct answer.'),
    explanation: optionalText,
  },
  keyFacts: { label: requiredText, value: requiredText },
  attentionItems: { text: requiredText, severity: z.enum(['info', 'warning']) },
  keyDates: { label: requiredText, date: requiredDate },
};

const validateField = (recordName, fieldName, value) => {
  const { success, data, error } = FIELD_SCHEMAS[recordName][fieldName].safeParse(value);
  return success ? { value: data } : { error: error.issues[0].message };
};

/**
 * Converts typed `input` to `{ value }` in its stored form, or to a user-facing `{ error }`.
 * `record` is the record being edited; its currency determines how a price is read.
 */
export const parseField = (recordName, fieldName, input, record) => {
  if (fieldName !== 'price' || isBlank(input)) return validateField(recordName, fieldName, input);
  const price = parseTypedPrice(input, record?.currency?.trim().toUpperCase());
  return price ? validateField(recordName, fieldName, price) : { error: PRICE_MESSAGE };
};

/** Returns `values` (in their stored form) trimmed, or throws for the first invalid one. */
export const validateFields = (recordName, values) =>
  Object.fromEntries(
    Object.entries(values).map(([fieldName, input]) => {
      const { value, error } = validateField(recordName, fieldName, input);
      if (error) throw new UserFacingError(error);
      return [fieldName, value];
    }),
  );

export const getTripDateError = ({ startDate, endDate }) =>
  startDate && endDate && endDate < startDate ? 'A trip can’t end before it starts.' : null;
