import { convertChineseScript, detectChineseScript } from './chineseScript.js';
import { correctMisreadings } from './correctMisreadings.js';
import { assignRoles } from './entries/assignRoles.js';
import { groupEntries } from './entries/groupEntries.js';
import { attachPrices } from './layout/attachPrices.js';
import { buildCells } from './layout/buildCells.js';
import { buildStacks } from './layout/buildStacks.js';
import { markBoldNames } from './layout/markBoldNames.js';
import { mergeTableRows } from './layout/mergeTableRows.js';
import { normalizeText } from './layout/normalizeText.js';
import { applyLegend } from './legend/applyLegend.js';
import { inferConvention } from './prices/inferConvention.js';

const normalizePage = (page, language) => {
  const script =
    language === 'zh' && detectChineseScript(page.lines.map(({ text }) => text).join(''));
  const lines = markBoldNames(page.lines)
    .map((line) => correctMisreadings(line, language))
    .map((line) => ({
      ...line,
      text: normalizeText(script ? convertChineseScript(line.text, script) : line.text),
    }));
  return { ...page, language, lines };
};

const analyzePage = (page, convention) => {
  const cells = buildCells(page, convention);
  attachPrices(cells);
  const stacks = buildStacks(mergeTableRows(cells));
  return assignRoles(groupEntries(stacks), page.language);
};

/** Returns the entries (dishes, headings and other text) of each page, in reading order. */
export const analyzePages = (pages, language) => {
  const menuPages = applyLegend(pages.map((page) => normalizePage(page, language)));
  const texts = menuPages.flatMap(({ lines }) => lines.map(({ text }) => text));
  const convention = inferConvention(texts, language);
  return menuPages.map((page) => analyzePage(page, convention));
};
