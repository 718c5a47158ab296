import { createWordSet } from '../../common/english/functionWords.js';
import { getStem } from '../../common/english/lexicon.js';

const WORK_PRODUCTS = createWordSet(`
  email mail letter message invite invitation notice announcement reminder newsletter memo thread
  post link document doc draft version copy revision report summary minutes proposal plan paper
  abstract article chapter manuscript outline write-up slides deck spreadsheet list schedule
  timeline roadmap calendar budget bid quote estimate invoice figures numbers contract agreement
  policy ordinance resolution amendment charter application form permit survey questionnaire
  feedback analysis study search review audit experiment benchmark test prototype demo ticket
  issue pr request patch bug fix branch release spec specification documentation readme repo
  repository script file folder wiki website page transcript recording appointment booking
  reservation venue tickets workshop interview`);

/** Stems of the things that people produce, send or arrange between meetings. */
export const WORK_PRODUCT_STEMS = new Set([...WORK_PRODUCTS].map(getStem));

const GENERIC_NOUNS = createWordSet(`
  email mail message note letter comment post thread link pointer list document doc draft version
  copy file page report proposal plan spec issue ticket pr request change update feedback input
  answer response solution process information info data details results status
  colleagues group offline`);

/** Stems of the nouns that say what form a task takes, and not what it is about. */
export const GENERIC_NOUN_STEMS = new Set([...GENERIC_NOUNS].map(getStem));
