import { isCommonWord } from '../../common/english/lexicon.js';
import { tagText } from '../../common/english/tagTokens.js';
import { trimTaskText } from '../createActionItem.js';
import { isOwnerToken } from '../speech/findOwner.js';

const NAME = String.raw`(?:\p{Lu}[\p{L}.'-]{0,20}(?:(?: | ?[&/+,] ?| and )\p{Lu}[\p{L}.'-]{0,20}){0,2}|\p{Lo}{2,4})`;
const SEPARATOR = String.raw`(?:\s?(?:[:：–—→]|->|=>)\s?|\s-\s?|-\s)`;

// `isExplicit` notation names an owner whatever the word; the rest also fits a topic or a remark.
const OWNER_NOTATIONS = [
  { source: String.raw`(?<!\S)\(?@(?<owner>\p{L}[\p{L}.-]{0,30})\)?`, isExplicit: true },
  { source: String.raw`\b(?:[Oo]wner|[Aa]ssignee|[Ww]ho): ?(?<owner>${NAME})`, isExplicit: true },
  { source: String.raw`^\[?(?<owner>${NAME})(?:\] ?|${SEPARATOR})` },
  { source: String.raw`^(?<owner>${NAME}) (?:to|will) ` },
  { source: String.raw`[(\[（](?<owner>${NAME})[)\]）]$` },
  { source: String.raw`(?:${SEPARATOR}|, )(?<owner>${NAME})$` },
].map(({ source, isExplicit }) => ({ pattern: new RegExp(source, 'u'), isExplicit }));

/** True when `text` is a name, initials, a role or "all". */
export const isOwnerText = (text) => {
  const tokens = tagText(text.replace(/[&/+,]| and /g, ' '));
  const isInitials = (token) => /^[A-Z]{1,2}$/.test(token.text) && !isCommonWord(token.word);
  return (
    tokens.length > 0 &&
    tokens.length <= 3 &&
    tokens.every(
      (token) =>
        isOwnerToken(token) ||
        isInitials(token) ||
        /^(all|everyone|\p{Lo}{2,4})$/u.test(token.word),
    )
  );
};

/** Splits a written task such as "Ana: book a room" or "Book a room (Ana)" into `{text, owner}`. */
export const splitOwner = (text) => {
  for (const { pattern, isExplicit } of OWNER_NOTATIONS) {
    const owner = text.match(pattern)?.groups.owner;
    if (owner && (isExplicit || isOwnerText(owner))) {
      const remainder = text.replace(pattern, '').replace('  ', ' ');
      return { text: trimTaskText(remainder).replace(/^(to|will) /, ''), owner };
    }
  }
  return { text, owner: null };
};
