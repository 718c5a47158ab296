import { ALLERGENS, DIETS } from '@pocketcue/contract/dietary.js';
import { MENU_LANGUAGES } from '@pocketcue/contract/languages.js';
import { buildAllergyCard, buildAllergyQuestion } from '../../tools/rules/allergyPhrases.js';

const NON_LATIN_LANGUAGES = ['zh', 'ja', 'ko', 'th', 'el'];
const NON_LATIN_LETTER = /(?!\p{Script=Latin})\p{L}/u;
const FULL_PROFILE = { allergens: ALLERGENS, diets: DIETS };

const createProfile = (overrides) => ({ allergens: [], diets: [], ...overrides });

describe('buildAllergyQuestion', () => {
  test('returns null for an empty profile', () => {
    expect(buildAllergyQuestion(createProfile(), 'fr')).toBeNull();
  });

  test('returns null for an unsupported language', () => {
    expect(buildAllergyQuestion(FULL_PROFILE, 'ru')).toBeNull();
  });

  test('gives each French allergen its own article', () => {
    const profile = createProfile({ allergens: ['mustard', 'eggs', 'milk'] });
    expect(buildAllergyQuestion(profile, 'fr').text).toMatch(
      /^Je suis allergique aux œufs, au lait et à la moutarde\. Ce plat/,
    );
  });

  test('capitalizes a Turkish sentence that starts with the allergen', () => {
    const profile = createProfile({ allergens: ['fish'] });
    expect(buildAllergyQuestion(profile, 'tr').text).toMatch(/^Balığa alerjim var\./);
  });

  test('pairs Chinese with pinyin and English', () => {
    expect(buildAllergyQuestion(createProfile({ allergens: ['peanuts'] }), 'zh')).toEqual({
      text: '我对花生过敏。请问这道菜里有我不能吃的东西吗？',
      transliteration:
        'Wǒ duì huāshēng guòmǐn. Qǐngwèn zhè dào cài lǐ yǒu wǒ bù néng chī de dōngxi ma?',
      english: 'I am allergic to peanuts. Does this dish contain anything I cannot eat?',
    });
  });

  test.each(MENU_LANGUAGES)('has a distinct sentence for each restriction in %s', (language) => {
    const profiles = [
      ...ALLERGENS.map((allergen) => createProfile({ allergens: [allergen] })),
      ...DIETS.map((diet) => createProfile({ diets: [diet] })),
    ];
    const texts = profiles.map((profile) => buildAllergyQuestion(profile, language).text);
    expect(new Set(texts).size).toBe(profiles.length);
  });
});

describe('buildAllergyCard', () => {
  test('does not present a diet as an illness', () => {
    const card = buildAllergyCard(createProfile({ diets: ['noPork'] }), 'de');
    expect(card.map(({ english }) => english)).toEqual([
      'I do not eat pork, ham or lard.',
      'Please also check the sauces, stock and cooking oil.',
      'Which dishes can I eat? Thank you.',
    ]);
  });

  test('omits the vegetarian statement for a vegan', () => {
    expect(buildAllergyCard(createProfile({ diets: ['vegetarian', 'vegan'] }), 'it')).toEqual(
      buildAllergyCard(createProfile({ diets: ['vegan'] }), 'it'),
    );
  });

  test.each(NON_LATIN_LANGUAGES)('transliterates every sentence in %s', (language) => {
    const card = buildAllergyCard(FULL_PROFILE, language);
    expect(card).toHaveLength(6);
    card.forEach(({ transliteration }) => expect(transliteration).not.toMatch(NON_LATIN_LETTER));
  });

  test('has no transliteration in a Latin script', () => {
    expect(buildAllergyCard(FULL_PROFILE, 'vi')[0].transliteration).toBeNull();
  });
});
