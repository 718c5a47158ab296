import de from './allergyPhrases/de.json';
import el from './allergyPhrases/el.json';
import en from './allergyPhrases/en.json';
import es from './allergyPhrases/es.json';
import fr from './allergyPhrases/fr.json';
import id from './allergyPhrases/id.json';
import it from './allergyPhrases/it.json';
import ja from './allergyPhrases/ja.json';
import ko from './allergyPhrases/ko.json';
import ms from './allergyPhrases/ms.json';
import nl from './allergyPhrases/nl.json';
import pt from './allergyPhrases/pt.json';
import th from './allergyPhrases/th.json';
import tr from './allergyPhrases/tr.json';
import vi from './allergyPhrases/vi.json';
import zh from './allergyPhrases/zh.json';

/**
 * Phrase sets by menu language: `text`, and `transliteration` for non-Latin scripts. Each allergen
 * name carries the preposition or case ending that its `allergyStatement` requires.
 */
export const ALLERGY_PHRASES = { de, el, en, es, fr, id, it, ja, ko, ms, nl, pt, th, tr, vi, zh };
