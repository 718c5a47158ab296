import { maxBy } from 'es-toolkit';
import pluralize from 'pluralize';
import { isNoun, parseTerms } from './parseEnglish.js';
import { DRINK_ROLES, FORM_ROLES, INGREDIENT_ROLES } from './roles.js';

const MAX_ATTRIBUTE_COUNT = 2;
const MAX_MERGE_COUNT = 3;
const MAX_ATTRIBUTED_HEAD_WORD_COUNT = 3;
const DRINK_RANK = 8;
const SPECIALITY_RANK_BONUS = 1;
const DISH_RANK = 6;
// The noun with the highest rank names the dish. Any other role ranks lowest.
const RANK_BY_ROLE = {
  main: DISH_RANK,
  starter: DISH_RANK,
  soup: DISH_RANK,
  dessert: DISH_RANK,
  staple: DISH_RANK,
  protein: 4,
  cut: 3,
  softDrink: 3,
  side: 2,
  ingredient: 2,
  fruit: 2,
};
const ATTRIBUTE_ROLES = [...INGREDIENT_ROLES, ...DRINK_ROLES, 'seasoning', 'cut', 'dessert'];

const listFormat = new Intl.ListFormat('en-GB');

/** Returns `noun` as English spells it before another noun: "mushroom soup". */
export const formatAttribute = (noun) =>
  /[^isu]s$|chillies$/.test(noun) && !/(fries|greens|chips)$/.test(noun)
    ? pluralize.singular(noun).replace(/chilly$/, 'chilli')
    : noun;

const containsWords = (text, words) => ` ${text} `.includes(` ${words} `);

/** Puts `attribute` after the adjectives that `head` starts with: "sliced beef steak". */
const insertAttribute = (head, attribute) => {
  if (!attribute) return head;
  const noun = parseTerms(head).find((term) => isNoun(term) || term.role === 'unknown');
  const offset = noun ? head.indexOf(` ${noun.text}`) + 1 : head.length;
  return [head.slice(0, offset).trim(), attribute, head.slice(offset)].filter(Boolean).join(' ');
};

const formatGroup = ({ adjectives, head, tail }) =>
  [...new Set(adjectives.filter((word) => !containsWords(head, word))), head].join(' ') + tail;

/** Creates a group for each noun and gives every other item to the noun that it describes. */
const groupAroundNouns = (items, { isHeadInitial }) => {
  const groups = [];
  let pendingAdjectives = [];
  for (const item of items) {
    const previous = groups.at(-1);
    if (isNoun(item)) {
      groups.push({ ...item, adjectives: pendingAdjectives, mergeCount: 0 });
      pendingAdjectives = [];
    } else if (item.role === 'genitive' || item.role === 'conjunction') {
      if (previous) previous.followedBy = item.role;
    } else if (isHeadInitial && previous && !previous.followedBy) {
      previous.adjectives.unshift(item.head);
    } else {
      pendingAdjectives.push(item.head);
    }
  }
  const last = groups.at(-1);
  last.adjectives = [...pendingAdjectives, ...last.adjectives];
  return groups;
};

const joinHeads = (owner, attribute) => {
  if (containsWords(attribute, owner)) return attribute;
  if (containsWords(owner, attribute)) return owner;
  return insertAttribute(
    owner,
    parseTerms(owner).some(isNoun) ? formatAttribute(attribute) : attribute,
  );
};

const mergeGroups = (owner, attribute) => ({
  ...owner,
  role: owner.role === 'cut' ? attribute.role : owner.role.replace('sauce', 'seasoning'),
  adjectives: [...owner.adjectives, ...attribute.adjectives],
  head: joinHeads(owner.head, attribute.head),
  tail: owner.tail + attribute.tail,
  mergeCount: owner.mergeCount + attribute.mergeCount + 1,
});

const isSingleTerm = (text) => {
  const terms = parseTerms(text);
  return terms.length === 1 && terms[0].role !== 'unknown';
};

// Sausages and meatballs can be made of any animal.
const isMeatProduct = ({ role, head }) =>
  role === 'protein' && parseTerms(head).at(-1).usually.includes('pork');

const canOwn = (owner, attribute) =>
  (attribute.role === 'protein' && isMeatProduct(owner)) ||
  (owner.role === 'cut' && INGREDIENT_ROLES.includes(attribute.role)) ||
  (owner.role === 'sauce' &&
    attribute.role !== 'protein' &&
    ATTRIBUTE_ROLES.includes(attribute.role)) ||
  containsWords(attribute.head, owner.head) ||
  containsWords(owner.head, attribute.head) ||
  isSingleTerm(`${formatAttribute(attribute.head)} ${owner.head}`);

const bindPair = (left, right, { isHeadInitial }) => {
  if (left.followedBy === 'conjunction' || right.mergeCount >= MAX_MERGE_COUNT) return undefined;
  if (left.followedBy === 'genitive') return mergeGroups(left, right);
  const [owner, attribute] = isHeadInitial ? [left, right] : [right, left];
  if (canOwn(owner, attribute)) return mergeGroups(owner, attribute);
  const isReversed = attribute.role === 'cut' && owner.role === 'protein' && owner.mergeCount === 0;
  return isReversed ? mergeGroups(attribute, owner) : undefined;
};

/** Merges the neighbours that name one thing: "filet de saumon", "sauce tomate". */
const bindGroups = (groups, rules) =>
  groups
    .reduceRight((bound, left) => {
      const right = bound.at(-1);
      const merged = right && bindPair(left, right, rules);
      if (merged) bound[bound.length - 1] = { ...merged, followedBy: right.followedBy };
      else bound.push(left);
      return bound;
    }, [])
    .reverse();

const selectHead = (groups, { isHeadInitial }) => {
  const candidates = isHeadInitial ? groups : groups.toReversed();
  // A drink away from the head position is a flavouring: "poires au vin", "啤酒鸭".
  const getRank = (group) => {
    if (DRINK_ROLES.includes(group.role) && group === candidates[0]) return DRINK_RANK;
    const rank = RANK_BY_ROLE[group.role] ?? 0;
    return group.isSpeciality ? Math.max(rank, RANK_BY_ROLE.protein) + SPECIALITY_RANK_BONUS : rank;
  };
  return maxBy(candidates, getRank);
};

const canBeAttribute = ({ role, head, tail }) =>
  !tail &&
  (ATTRIBUTE_ROLES.includes(role)
    ? !/(sauce|oil)$/.test(head)
    : ['main', 'starter'].includes(role) && !head.includes(' '));

const selectAttributes = (head, others) => {
  const candidates = others.filter(canBeAttribute);
  const takesAttributes =
    FORM_ROLES.includes(head.role) &&
    head.mergeCount === 0 &&
    head.head.split(' ').length <= MAX_ATTRIBUTED_HEAD_WORD_COUNT &&
    candidates.length <= MAX_ATTRIBUTE_COUNT;
  return takesAttributes ? candidates : [];
};

const formatDish = (groups, prefixes, rules) => {
  const head = selectHead(groups, rules);
  const others = groups.filter(
    (group) => group !== head && !containsWords(head.head + head.tail, group.head),
  );
  const attributes = selectAttributes(head, others);
  const accompaniments = others.filter((group) => !attributes.includes(group)).map(formatGroup);
  const attributeText = listFormat.format(attributes.map(formatGroup).map(formatAttribute));
  const dish = formatGroup({
    ...head,
    adjectives: [...head.adjectives, ...prefixes],
    head: insertAttribute(head.head, attributeText),
  });
  if (accompaniments.length === 0) return dish;
  if (head === groups[0] && head.followedBy === 'conjunction' && head.mergeCount === 0) {
    return listFormat.format([dish, ...accompaniments]);
  }
  const preposition = head.tail.startsWith(' with ') ? 'and' : 'with';
  return `${dish} ${preposition} ${listFormat.format(accompaniments)}`;
};

const formatList = ([first, ...rest], prefixes) =>
  listFormat.format(
    [{ ...first, adjectives: [...prefixes, ...first.adjectives] }, ...rest].map(formatGroup),
  );

/**
 * Orders the `{head, tail, role}` items of one phrase as English does. With `isList`, as after a
 * preposition, the nouns are listed instead of being arranged around one dish.
 */
export const composePhrase = (items, rules, isList) => {
  const hasFood = items.some((item) => isNoun(item) && item.role !== 'serving');
  const isSuffix = ({ role }) => role === 'complement' || role === 'serving';
  const isPrefix = ({ role }) =>
    role === 'house' || (role === 'method' && (rules.hasVerbMethods || !hasFood));
  const selectHeads = (predicate) => items.filter(predicate).map(({ head }) => head);
  const prefixes = selectHeads(isPrefix);
  const suffixes = selectHeads(isSuffix);
  const remaining = items.filter((item) => !isSuffix(item) && !isPrefix(item));

  if (!hasFood) {
    const words = remaining.map((item) => (item.role === 'genitive' ? item.text : item.head));
    return [...prefixes, ...words, ...suffixes].join(' ');
  }
  const groups = bindGroups(groupAroundNouns(remaining, rules), rules);
  const text = isList ? formatList(groups, prefixes) : formatDish(groups, prefixes, rules);
  return [text, ...suffixes].join(' ');
};
