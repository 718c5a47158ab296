import { createTermFact, FACT_SCORES } from '../facts.js';
import { formatPrompt } from '../vocabulary/prompts.js';
import { parseLabelledFact } from './parseLabelledFact.js';

const GLOSSARY_HEADER_PATTERN = /^(term|word|name|concept|date|year|symbol)s?$/i;

const hasWord = (cell) => /\p{L}{2}/u.test(cell);

/** Makes facts of a table row. Beyond two columns, the first row names what each cell holds. */
export const parseTableFacts = ({ cells, table }, context) => {
  const [label, ...values] = cells;
  if (values.length === 1) {
    const isHeader = cells === table[0] && GLOSSARY_HEADER_PATTERN.test(label);
    const isPair =
      !isHeader && cells.some(hasWord) && (table.length > 1 || values[0].length > 4 * label.length);
    return isPair ? [parseLabelledFact(`${label}: ${values[0]}`, context)].filter(Boolean) : [];
  }

  const [, ...headers] = table[0];
  const isGrid =
    table.length > 2 && headers.every(hasWord) && hasWord(label) && values.every(Boolean);
  if (!isGrid || cells === table[0]) return [];
  const description = values.map((value, index) => `${headers[index]}: ${value}`).join('; ');
  const front = formatPrompt('describe', `${label} (${headers.join(', ')})`, context.language);
  return [
    createTermFact(
      { front, term: label, description, score: FACT_SCORES.structure },
      context.language,
    ),
  ];
};
