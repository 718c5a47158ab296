import { renumberRanks } from './dishRanking';
import { getItemIdentity } from './items';

const hasUserState = (item) =>
  Boolean(item.isEdited || item.done || item.savedToTrip || item.reminderId) ||
  item.intervalDays > 0;

const getFullKey = (identity) => identity.join('\n');
const getPrimaryKey = (identity) => identity[0];

const groupByKey = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item.originalIdentity);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

/** Returns a Map from generated items to the retained items that they would duplicate. */
const matchItems = (listName, retainedItems, generatedItems) => {
  const itemsByFullKey = groupByKey(generatedItems, getFullKey);
  const itemsByPrimaryKey = groupByKey(generatedItems, getPrimaryKey);
  const candidateFinders = [
    (item) => itemsByFullKey.get(getFullKey(item.originalIdentity)),
    (item) => itemsByFullKey.get(getFullKey(getItemIdentity(listName, item))),
    // An ambiguous partial match is skipped: a duplicate is less harmful than a hidden item.
    (item) => {
      const candidates = itemsByPrimaryKey.get(getPrimaryKey(item.originalIdentity));
      return candidates?.length === 1 ? candidates : [];
    },
  ];

  const matches = new Map();
  const unmatchedItems = new Set(retainedItems);
  for (const findCandidates of candidateFinders) {
    for (const item of unmatchedItems) {
      const match = findCandidates(item)?.find((candidate) => !matches.has(candidate));
      if (!match) continue;
      matches.set(match, item);
      unmatchedItems.delete(item);
    }
  }
  return { matches, unmatchedItems };
};

/** Omits the generated items that the user removed. Identical items that they kept remain. */
export const omitRemovedItems = (generatedItems, { existingItems, removedItems }) => {
  const generatedGroups = groupByKey(generatedItems, getFullKey);
  const existingGroups = groupByKey(existingItems, getFullKey);
  const omittedItems = new Set(
    removedItems.flatMap(({ originalIdentity }) => {
      const key = getFullKey(originalIdentity);
      return generatedGroups.get(key)?.slice(existingGroups.get(key)?.length ?? 0) ?? [];
    }),
  );
  return generatedItems.filter((item) => !omittedItems.has(item));
};

// The phrase of an unedited dish follows the menu's language, which the user may have corrected.
const mergeDish = (dish, { rank, reason, phrase, phraseTranslit }) => ({
  ...dish,
  rank,
  reason: dish.reason ?? reason,
  ...(!dish.isEdited && { phrase, phraseTranslit }),
});

/**
 * Returns the list after a regeneration, in display order. Items that the user edited, completed,
 * saved, reviewed or set a reminder on are retained; `generatedItems` replace the others.
 */
export const mergeItems = (listName, existingItems, generatedItems) => {
  const retainedItems = existingItems.filter(hasUserState);
  const { matches, unmatchedItems } = matchItems(listName, retainedItems, generatedItems);
  const isDishList = listName === 'dishes';

  const mergedItems = generatedItems.map((item) => {
    if (!matches.has(item)) return item;
    return isDishList ? mergeDish(matches.get(item), item) : matches.get(item);
  });
  const items = [...mergedItems, ...unmatchedItems];
  return isDishList ? renumberRanks(items) : items;
};
