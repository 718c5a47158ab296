import { compileCue } from '../text/cues.js';

const DUTY_CUE = compileCue(
  '(shall|must|agrees to)(?! (be|mean|have|remain|continue|commence|begin|become|end|expire|terminate|run)\\b)',
);

/** Sentences that no specific rule describes, in the format of WARNING_CLAUSE_RULES. */
export const GENERAL_CLAUSE_RULES = [
  {
    summary: 'What happens otherwise',
    scope: 'letter',
    maxCount: 2,
    isPaymentRequest: true,
    cue: compileCue(
      "(if|unless)~(not|don't|miss|fail|late)~(will|may|might|could)|(?<!(unless|or|as) )otherwise",
      'sonst|(falls|wenn|sollten?)~(nicht|keine?)~(wir|wird|werden)|verzug',
      'sinon|en cas de (non|retard)|en caso de (impago|no)|in caso di mancat*|nao pagamento|(als|indien)~niet~(dan|wij|we)',
    ),
  },
  {
    summary: 'A date to note',
    dateRole: 'other',
    datedSummary: 'Note the date,',
    scope: 'letter',
    maxCount: 2,
  },
  {
    summary: 'A time limit applies',
    maxCount: 3,
    needsTimeLimit: true,
    isPaymentRequest: true,
    exception: compileCue('will be (updated|processed|sent|shipped|mailed)'),
    cue: compileCue(
      'within|later than|at least~(before|prior)|you have (until|\\d+)',
      'innerhalb|innert|binnen|spatestens|delai|plazo|dentro de|entro|prazo|uiterlijk',
    ),
  },
  {
    summary: 'A charge can apply',
    maxCount: 3,
    needsAmount: true,
    isNegatable: true,
    cue: compileCue(
      '(fees?|charges?|surcharge|deposit|penalty)~(appl(y|ies)|(is|are|be) (charged|required|payable|assessed|added)|if)',
      '(will|may) be charged|(liable for|subject to|incur)~(fees?|charges?|penalty)|(shall|will|must) reimburse',
      'berechnen wir~gebuhr*|gebuhr*~(berechnet|erhoben|fallig)|frais~(factures|appliques)|se (cobrara|aplicara)|in rekening',
    ),
  },
  {
    summary: 'What you are asked to do',
    scope: 'letter',
    maxCount: 2,
    isNegatable: true,
    cue: compileCue(
      "(?<!if )you (must|need to|will need|'ll need|are required|have to)|will need|(please|be sure to|remember to) (bring|keep|retain|quote|use|include|complete|sign|return|send|make|ensure|provide|schedule|book|update)|as soon as possible|right away|^\\W{0,2}(bring|keep|retain|sign|bewaar)",
      'sie mussen|mussen sie|bitte (?!beachten|entnehmen|wenden)*en sie|(bringen|bewahren|geben) sie|vous devez|veuillez(?! agreer| trouver| recevoir)|munissez|conservez',
      'usted debe|debera|si prega di|e necessario|devera|u moet|moet u|u dient|onder vermelding',
    ),
  },
  {
    summary: 'What you can do',
    scope: 'letter',
    maxCount: 2,
    cue: compileCue(
      "you have the right|you (may|can)( also)? (request|ask|apply|cancel|appeal|qualify)|if you (disagree|(do not|don't) agree|(cannot|can't) pay)",
      '*kundigungsrecht|sie haben das recht|vous (pouvez|avez le droit de) (demander|resilier)|tiene derecho|si no esta de acuerdo|(puede|para) solicitar|ha diritto|tem direito|u (hebt|heeft) het recht',
    ),
  },
  {
    summary: 'What must be paid',
    scope: 'contract',
    maxCount: 2,
    needsAmount: true,
    cue: compileCue('(shall|will|must|agrees? to) pay|(is|be) entitled to'),
  },
  {
    summary: 'A duty has a time limit',
    scope: 'contract',
    maxCount: 2,
    needsTimeLimit: true,
    cue: DUTY_CUE,
  },
  {
    summary: 'A duty sets an amount',
    scope: 'contract',
    maxCount: 2,
    needsAmount: true,
    cue: DUTY_CUE,
  },
].map((rule) => ({ ...rule, severity: 'info' }));
