import { z } from 'zod';
import { languageSchema, textSchema, titleSchema, withNullFallback } from './fields.js';
import {
  actionItemSchema,
  attentionItemSchema,
  dishSchema,
  flashcardSchema,
  keyDateSchema,
  keyFactSchema,
  quizQuestionSchema,
  unrankedDishSchema,
} from './items.js';
import { MAX_RANKED_DISH_COUNT } from './limits.js';

const cardSchema = z.object({
  title: withNullFallback(titleSchema),
  // OCR or PDF text, for search. Null when the request carried a transcript.
  sourceText: withNullFallback(z.string()),
  droppedItemCount: z.int().min(0).catch(0),
  // 1-based indexes of the images or PDF pages that had no readable text.
  skippedPageNumbers: z.array(z.int().min(1)).catch([]),
});

const HEADER_SCHEMAS = {
  menu: cardSchema.extend({ menuLanguage: withNullFallback(languageSchema) }),
  meeting: cardSchema.extend({ actionItems: z.array(z.unknown()) }),
  study: cardSchema,
  document: cardSchema,
  email: z.object({ subject: textSchema, body: textSchema }),
};

const ITEM_SCHEMAS = {
  menu: { dishes: dishSchema, otherDishes: unrankedDishSchema },
  meeting: { actionItems: actionItemSchema },
  study: { flashcards: flashcardSchema, quizQuestions: quizQuestionSchema },
  document: {
    keyFacts: keyFactSchema,
    attentionItems: attentionItemSchema,
    keyDates: keyDateSchema,
  },
};

export class InvalidResultError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'InvalidResultError';
  }
}

const selectValidItems = (items, schema) =>
  items
    .map((item) => schema.safeParse(item))
    .filter(({ success }) => success)
    .map(({ data }) => data);

const selectRankedDishes = (dishes) =>
  [...dishes]
    .sort((first, second) => first.rank - second.rank)
    .filter((dish, index, sorted) => dish.rank !== sorted[index - 1]?.rank)
    .slice(0, MAX_RANKED_DISH_COUNT);

/**
 * Returns `input` with invalid items removed and added to `droppedItemCount`. Idempotent, so both
 * the relay and the app apply it. Throws InvalidResultError when no valid item remains.
 */
export const validateResult = (type, input) => {
  const header = HEADER_SCHEMAS[type].safeParse(input);
  if (!header.success) {
    throw new InvalidResultError(`Result does not match the schema for type "${type}"`, {
      cause: header.error,
    });
  }
  if (type === 'email') return header.data;

  const result = header.data;
  let validItemCount = 0;
  for (const [listName, schema] of Object.entries(ITEM_SCHEMAS[type])) {
    const items = Array.isArray(input[listName]) ? input[listName] : [];
    const validItems = selectValidItems(items, schema);
    result[listName] = listName === 'dishes' ? selectRankedDishes(validItems) : validItems;
    result.droppedItemCount += items.length - result[listName].length;
    validItemCount += result[listName].length;
  }

  const hasItems = type === 'menu' ? result.dishes.length > 0 : validItemCount > 0;
  const isMeetingWithoutTasks = type === 'meeting' && result.droppedItemCount === 0;
  if (!hasItems && !isMeetingWithoutTasks) {
    throw new InvalidResultError(`Result of type "${type}" has no valid items`);
  }
  return result;
};
