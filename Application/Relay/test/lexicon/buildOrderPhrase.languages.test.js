import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import { buildOrderPhrase } from '../../cards/menu/lexicon/buildOrderPhrase.js';

const getPhrase = (language, name, category) =>
  buildOrderPhrase({ name, language, category }).phrase;

describe('phrase', () => {
  test('differs in every menu language', () => {
    const phrases = MENU_LANGUAGES.map((language) => getPhrase(language, 'Zorblax'));
    assert.equal(new Set(phrases).size, MENU_LANGUAGES.length);
  });

  test('does not double an English article', () => {
    assert.equal(getPhrase('en', 'The Big One'), "I'd like the Big One, please.");
  });

  test('keeps replacement patterns in a name literal', () => {
    assert.equal(getPhrase('en', '$& pie'), "I'd like the $& pie, please.");
  });

  test('counts a Chinese drink in cups', () => {
    assert.equal(getPhrase('zh', '绿茶', 'softDrink'), '请给我一杯绿茶，谢谢。');
  });

  test('follows traditional characters', () => {
    assert.equal(getPhrase('zh', '鴨湯'), '請給我一份鴨湯，謝謝。');
  });

  test('omits the English half of a bilingual name', () => {
    assert.equal(getPhrase('ko', '연어구이 Grilled Salmon'), '연어구이 주세요.');
  });
});

describe('transliteration', () => {
  for (const [title, language, name, expected] of [
    ['uses culinary pinyin', 'zh', '干炸肚丝', 'Qǐng gěi wǒ yí fèn gān zhá dǔ sī, xièxie.'],
    ['reads kanji as Japanese', 'ja', '親子丼', 'Oyakodon o onegai shimasu.'],
    ['lengthens katakana vowels', 'ja', 'ミルクティー', 'Miruku tii o onegai shimasu.'],
    ['points at unknown kanji', 'ja', '麒麟丼', 'Kore o onegai shimasu.'],
    ['applies Korean sound changes', 'ko', '물냉면', 'Mullaengmyeon juseyo.'],
    ['reads Thai', 'th', 'ข้าวผัดปู', 'Kho khao phat pu nueng thi, khrap (men) / kha (women).'],
    ['reads Greek', 'el', 'Σουβλάκι', 'Tha íthela na parangílo to piáto «souvláki», parakaló.'],
    ['is null for Latin letters', 'vi', 'Phở gà', null],
  ]) {
    test(title, () => assert.equal(buildOrderPhrase({ name, language }).phraseTranslit, expected));
  }
});
