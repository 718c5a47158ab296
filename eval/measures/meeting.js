import { computePercent, foldForComparison } from './common.js';

const isMatch = ({ keywords }, foldedText) =>
  2 * keywords.filter((keyword) => foldedText.includes(foldForComparison(keyword))).length >=
  keywords.length;

/**
 * Returns, for each of `labels`, whether a maximum one-to-one matching pairs it with one of
 * `texts`. Augmenting paths never unpair a label, so earlier labels have priority.
 */
const matchLabels = (labels, texts) => {
  const labelsByTextIndex = new Map();
  const assignLabel = (label, visitedIndexes) =>
    texts.some((text, index) => {
      if (visitedIndexes.has(index) || !isMatch(label, text)) return false;
      visitedIndexes.add(index);
      const rival = labelsByTextIndex.get(index);
      if (rival && !assignLabel(rival, visitedIndexes)) return false;
      labelsByTextIndex.set(index, label);
      return true;
    });
  return labels.map((label) => assignLabel(label, new Set()));
};

export const countCase = ({ actions, optional = [] }, result) => {
  const texts = (result?.actionItems ?? []).map(({ text }) => foldForComparison(text));
  const matches = matchLabels([...actions, ...optional], texts);
  return {
    labelledCount: actions.length,
    matchedCount: matches.slice(0, actions.length).filter(Boolean).length,
    returnedCount: texts.length - matches.slice(actions.length).filter(Boolean).length,
  };
};

export const computeMeasures = ({ labelledCount, matchedCount, returnedCount }) => ({
  recall: computePercent(matchedCount, labelledCount),
  precision: computePercent(matchedCount, returnedCount),
  f1: computePercent(2 * matchedCount, labelledCount + returnedCount),
});
