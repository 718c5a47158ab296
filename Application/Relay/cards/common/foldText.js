/** Lower-cases `text` and removes Latin and Greek diacritics, for comparisons. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

/** Like `foldText`, but every index in the result is also valid in `text`. */
export const foldPreservingIndexes = (text) =>
  text.replace(/[’`´]/g, "'").replace(/[^ -@a-z]/g, (character) => {
    const folded = foldText(character);
    return folded.length === 1 ? folded : character;
  });
