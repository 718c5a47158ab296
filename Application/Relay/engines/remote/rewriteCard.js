import { requestRewrites, splitIntoBatches } from './requestRewrites.js';
import { isValidRewording, isValidTranslation } from './validateRewrite.js';

const REWRITE_TIMEOUT_MS = 45_000;

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

// The model's text can reach only `field`; prices, dates and allergens are never sent or read.
const REWRITE_RULES = {
  menu: {
    listNames: ['dishes', 'otherDishes'],
    field: 'translatedName',
    isApplicable: (card, { language, server }) =>
      server.languages.includes(language) && card.menuLanguage !== language,
    getInstructions: (language) =>
      `Translate each input, the name of a dish on a menu, into ${languageNames.of(language)}.`,
    toRequestItem: (dish) => ({ input: dish.originalName }),
    isValid: isValidTranslation,
  },
  meeting: {
    listNames: ['actionItems'],
    field: 'text',
    isApplicable: () => true,
    getInstructions: () =>
      'Reword each input, a task from a meeting, as one short imperative sentence. Use only ' +
      'words from the input and its context.',
    toRequestItem: (item) => ({ input: item.text, context: item.source?.quote }),
    isValid: isValidRewording,
  },
};

/** Resolves to the valid outputs by input. After a failure it keeps those received so far. */
const collectOutputs = async (rule, requestItems, { language, server, signal, logger }) => {
  const outputs = new Map();
  const timeoutSignal = AbortSignal.timeout(REWRITE_TIMEOUT_MS);
  const options = {
    server,
    instructions: rule.getInstructions(language),
    signal: AbortSignal.any([signal, timeoutSignal]),
  };
  try {
    for (const items of splitIntoBatches(requestItems)) {
      for (const { input, output } of await requestRewrites({ ...options, items })) {
        const item = items.find((candidate) => candidate.input === input);
        if (item && rule.isValid(output.trim(), item)) outputs.set(input, output.trim());
      }
    }
  } catch (error) {
    signal.throwIfAborted();
    logger.warn(
      { error, hasTimedOut: timeoutSignal.aborted },
      'Rewriting server failed; the card keeps its own wording',
    );
  }
  return outputs;
};

/** Returns `card` with dish names translated or tasks reworded by the operator's server. */
export const rewriteCard = async (card, { type, ...options }) => {
  const rule = REWRITE_RULES[type];
  if (!rule?.isApplicable(card, options)) return card;

  const requestItems = rule.listNames.flatMap((name) => card[name]).map(rule.toRequestItem);
  const outputs = await collectOutputs(rule, requestItems, options);
  const rewriteItem = (item) => ({
    ...item,
    [rule.field]: outputs.get(rule.toRequestItem(item).input) ?? item[rule.field],
  });
  const lists = rule.listNames.map((name) => [name, card[name].map(rewriteItem)]);
  return { ...card, ...Object.fromEntries(lists) };
};
