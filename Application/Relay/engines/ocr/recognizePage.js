import { uniq, without } from 'es-toolkit';
import { detectLanguage } from '../../cards/common/detectLanguage.js';
import { buildLines } from './buildLines.js';
import { restoreDotlessI } from './correctCharacters.js';
import { diagnosePage, removeNoise } from './diagnosePage.js';
import { findOrientation } from './findOrientation.js';
import { joinSpacedGlyphs } from './joinSpacedGlyphs.js';
import { getText } from './recognitions.js';
import { recognizeRowOrColumn } from './recognizeRowOrColumn.js';
import { identifyScript, recognizeScript } from './recognizeScript.js';
import { QUARTER_TURN, turnRegion } from './regions.js';
import { resolveColumns } from './resolveColumns.js';
import { TESSERACT_SCRIPTS } from './scripts.js';

const recognizeInOrientation = async (detection, quarterTurnCount, models, sourceLanguage) => {
  const angle = detection.angle + quarterTurnCount * QUARTER_TURN;
  const rowsAndColumns = await Promise.all(
    detection.regions.map((region) =>
      recognizeRowOrColumn(turnRegion(region, quarterTurnCount), models.recognizeRegion),
    ),
  );
  const recognitions = await resolveColumns(rowsAndColumns, { ...models, angle });

  const script =
    TESSERACT_SCRIPTS.find(({ language }) => language === sourceLanguage) ??
    (await identifyScript(recognitions, models));
  if (!script) {
    return { angle, recognitions: await joinSpacedGlyphs(recognitions, models.recognizeRegion) };
  }
  return { angle, script, recognitions: await recognizeScript(recognitions, script, models) };
};

const buildPage = ({ angle, recognitions }, bitmap, { pageNumber, sourceLanguage }) => {
  const confident = removeNoise(recognitions);
  const language = sourceLanguage ?? detectLanguage(confident.map(getText).join('\n'));
  const corrected =
    language === 'tr'
      ? confident.map((line) => ({ ...line, characters: restoreDotlessI(line.characters) }))
      : confident;
  return { pageNumber, language, ...buildLines(corrected, { bitmap, angle, pageNumber }) };
};

/** Returns `{page}`, or `{errorCode}` when the bitmap holds no usable text. */
export const recognizePage = async (bitmap, { detector, recognizer, tesseract }, options) => {
  const models = {
    bitmap,
    recognizeRegion: (region) => recognizer.recognizeRegion(bitmap, region),
    recognizeWithTesseract: (region, modelName) =>
      tesseract.recognizeRegion(bitmap, region, modelName),
  };
  const detection = await detector.detectRegions(bitmap);
  const quarterTurnCount = await findOrientation(detection.regions, models.recognizeRegion);
  const text = await recognizeInOrientation(
    detection,
    quarterTurnCount,
    models,
    options.sourceLanguage,
  );
  const errorCode = diagnosePage(text.recognitions, bitmap);
  if (!errorCode) return { page: buildPage(text, bitmap, options) };
  if (errorCode !== 'unsupported_language') return { errorCode };

  // PP-OCR cannot tell which way up a script is that only Tesseract recognizes.
  for (const turnCount of without(uniq([(quarterTurnCount + 2) % 4, 0]), quarterTurnCount)) {
    const turned = await recognizeInOrientation(
      detection,
      turnCount,
      models,
      options.sourceLanguage,
    );
    if (turned.script && !diagnosePage(turned.recognitions, bitmap)) {
      return { page: buildPage(turned, bitmap, options) };
    }
  }
  return { errorCode };
};
