import pluralize from 'pluralize';
import { isNoun, parseTerms } from './parseEnglish.js';
import { DRINK_ROLES, FORM_ROLES, INGREDIENT_ROLES } from './roles.js';

const MAX_ATTRIBUTE_COUNT = 2;
const MAX_ATTRIBUTED_HEAD_WORD_COUNT = 2;
const SPECIALITY_RANK = 8;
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
  side: 2,
  ingredient: 2,
  fruit: 2,
};
const ATTRIBUTE_ROLES = [...INGREDIENT_ROLES, ...DRINK_ROLES, 'seasoning', 'cut'];
const LEADING_CUTS = ['shredded', 'sliced', 'diced', 'minced'];

const listFormat = new Intl.ListFormat('en-GB');

/** Returns `noun` as English spells it before another noun: "mushroom soup". */
export const formatAttribute = (noun) =>
  /[^isu]s$|chillies$/.test(noun) && !/(fries|greens|chips)$/.test(noun)
    ? pluralize.singular(noun).replace(/chilly$/, 'chilli')
    : noun;

const formatGroup = ({ adjectives, head, tail }) =>
  [...new Set(adjectives.filter((adjective) => !head.includes(adjective))), head].join(' ') + tail;

/** Creates a group for each noun and gives every other item to the noun that it describes. */
const groupAroundNouns = (items, { isHeadInitial }) => {
  const groups = [];
  let pendingAdjectives = [];
  for (const item of items) {
    const previous = groups.at(-1);
    if (isNoun(item)) {
      groups.push({ ...item, adjectives: pendingAdjectives });
      pendingAdjectives = [];
    } else if (item.role === 'genitive' || item.role === 'conjunction') {
      if (previous) previous.followedBy = item.role;
    } else if (isHeadInitial && previous && !previous.followedBy) {
      previous.adjectives.unshift(item.head);
    } else {
      pendingAdjectives.push(item.head);
    }
  }
  groups.at(-1).adjectives.unshift(...pendingAdjectives);
  return groups;
};

const mergeGroups = (owner, attribute) => {
  const isLeadingCut = LEADING_CUTS.includes(owner.head);
  return {
    ...owner,
    role: owner.role === 'cut' ? attribute.role : owner.role.replace('sauce', 'seasoning'),
    adjectives: [...owner.adjectives, ...attribute.adjectives],
    head: isLeadingCut
      ? `${owner.head} ${attribute.head}`
      : `${formatAttribute(attribute.head)} ${owner.head}`,
    tail: owner.tail + attribute.tail,
    hasAttribute: true,
  };
};

const canOwn = (owner, attribute) =>
  (owner.role === 'cut' && INGREDIENT_ROLES.includes(attribute.role)) ||
  (owner.role === 'sauce' && ATTRIBUTE_ROLES.includes(attribute.role)) ||
  parseTerms(`${formatAttribute(attribute.head)} ${owner.head}`).length === 1;

const bindPair = (left, right, { isHeadInitial }) => {
  if (left.followedBy === 'conjunction') return undefined;
  if (left.followedBy === 'genitive') return mergeGroups(left, right);
  const [owner, attribute] = isHeadInitial ? [left, right] : [right, left];
  if (canOwn(owner, attribute)) return mergeGroups(owner, attribute);
  const isReversed = attribute.role === 'cut' && owner.role === 'protein' && !owner.hasAttribute;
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
    if (DRINK_ROLES.includes(group.role)) return group === candidates[0] ? SPECIALITY_RANK : 0;
    return group.isSpeciality ? SPECIALITY_RANK : (RANK_BY_ROLE[group.role] ?? 0);
  };
  return candidates.reduce((best, group) => (getRank(group) > getRank(best) ? group : best));
};

const selectAttributes = (head, others) => {
  const candidates = others.filter(
    (group) =>
      ATTRIBUTE_ROLES.includes(group.role) && !group.tail && !/(sauce|oil)$/.test(group.head),
  );
  const takesAttributes =
    FORM_ROLES.includes(head.role) &&
    !head.hasAttribute &&
    head.head.split(' ').length <= MAX_ATTRIBUTED_HEAD_WORD_COUNT &&
    candidates.length <= MAX_ATTRIBUTE_COUNT;
  return takesAttributes ? candidates : [];
};

const formatDish = (groups, methods, rules) => {
  const head = selectHead(groups, rules);
  const headText = ` ${head.head}${head.tail} `;
  const others = groups.filter((group) => group !== head && !headText.includes(` ${group.head} `));
  const attributes = selectAttributes(head, others);
  const accompaniments = others.filter((group) => !attributes.includes(group)).map(formatGroup);
  const attributeText = listFormat.format(attributes.map(formatGroup).map(formatAttribute));
  const dish = formatGroup({
    ...head,
    adjectives: [...head.adjectives, ...methods, attributeText].filter(Boolean),
  });
  if (accompaniments.length === 0) return dish;
  if (head === groups[0] && head.followedBy === 'conjunction' && !head.hasAttribute) {
    return listFormat.format([dish, ...accompaniments]);
  }
  const preposition = head.tail.startsWith(' with ') ? 'and' : 'with';
  return `${dish} ${preposition} ${listFormat.format(accompaniments)}`;
};

const formatList = ([first, ...rest], methods) =>
  listFormat.format(
    [{ ...first, adjectives: [...methods, ...first.adjectives] }, ...rest].map(formatGroup),
  );

/**
 * Orders the `{head, tail, role}` items of one phrase as English does. With `isList`, as after a
 * preposition, the nouns are listed instead of being arranged around one dish.
 */
export const composePhrase = (items, rules, isList) => {
  const hasFood = items.some((item) => isNoun(item) && item.role !== 'serving');
  const isSuffix = ({ role }) => role === 'complement' || role === 'serving';
  const isDishMethod = ({ role }) => role === 'method' && (rules.hasVerbMethods || !hasFood);
  const selectHeads = (predicate) => items.filter(predicate).map(({ head }) => head);
  const methods = selectHeads(isDishMethod);
  const suffixes = selectHeads(isSuffix);
  const remaining = items.filter((item) => !isSuffix(item) && !isDishMethod(item));

  if (!hasFood) {
    const words = remaining.map((item) => (item.role === 'genitive' ? item.text : item.head));
    return [...methods, ...words, ...suffixes].join(' ');
  }
  const groups = bindGroups(groupAroundNouns(remaining, rules), rules);
  const text = isList ? formatList(groups, methods) : formatDish(groups, methods, rules);
  return [text, ...suffixes].join(' ');
};
