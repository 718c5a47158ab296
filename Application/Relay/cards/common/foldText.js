/** Lower-cases `text` and removes Latin and Greek diacritics, for comparisons. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
