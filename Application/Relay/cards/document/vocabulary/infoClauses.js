import { compileCue } from '../text/cues.js';

/** Clauses that are good to know, most important first. WARNING_CLAUSE_RULES lists the options. */
export const INFO_CLAUSE_RULES = [
  {
    summary: 'A breach can end the agreement',
    cue: compileCue(
      '(breach*|default*|fails? to)~(cured?|remed(y|ied)|terminat*)|(cure|remedy|terminat*)~(breach*|default*)',
    ),
    scope: 'contract',
  },
  {
    summary: 'A failed payment costs extra',
    cue: compileCue(
      '(in|non-?)sufficient funds|(returned|dishonou?red|bounced) (checks?|cheques?|payments?)|checks?~(returned|dishonou?red)',
      'rucklastschrift*|frais de rejet',
    ),
  },
  {
    summary: 'You can return or withdraw for a limited time',
    dateRole: 'withdrawal',
    datedSummary: 'You can return or withdraw until',
    needsTimeLimit: true,
    cue: compileCue(
      'right to (cancel|withdraw|rescind)|cooling-? off|returns? (accepted|policy)',
      'widerruf*|retractation|desistimiento|ripensamento|livre resolucao|bedenktijd|herroep*',
    ),
  },
  {
    summary: 'Paying early earns a discount',
    dateRole: 'discount',
    datedSummary: 'There is a discount if you pay by',
    isPaymentRequest: true,
    isNegatable: true,
    needsTimeLimit: true,
    cue: compileCue(
      '(discount|reduced)~(paid|pay*)|(paid|pay)~(discount|reduced)|(early|prompt) payment',
      'skonto|escompte|pronto pago|betalingskorting',
    ),
  },
  {
    summary: 'Conditions apply to the deposit',
    usesHeading: true,
    cue: compileCue(
      'deposit~(return*|refund*|forfeit*|withh*|protected)|(return|refund)~deposit|refunded within~(tenant|move-? out|vacat*)',
      '*kaution~zuruck*|depot de garantie~restitu*|(fianza|caucao|cauzionale)~(devol*|devuel*|restitu*)|*borg*~terug*',
    ),
  },
  {
    summary: 'When and how to pay',
    isPaymentRequest: true,
    cue: compileCue(
      '(pay|paid|payable|payments?|due|invoiced?s?)~(within~days|(day of|of) (each|every)( calendar)? month)|net \\d\\d|due net|(due|payable) (up)?on receipt',
      'zahlbar~(innerhalb|binnen|sofort)|sofort fallig|uberweisen sie',
      '(payable|paiement|regler|reglement)~(sous|jours|reception|virement)',
      '(pago|pagar|pagadera|pagamento|pagare)~(dias|giorni)|(betal*|betaal*)~binnen|binnen~(betalen|voldoen|over te maken)',
    ),
  },
  { summary: 'There is an end date', dateRole: 'end', datedSummary: 'Ends on', scope: 'letter' },
  { summary: 'There is a renewal date', dateRole: 'renewal', datedSummary: 'Renews on' },
  {
    summary: 'A request was refused',
    scope: 'letter',
    cue: compileCue(
      '(has been|was|is|have) (denied|declined|rejected|refused)|(unable to|cannot) (approve|cover|pay)|not covered',
      'abgelehnt|(refusee?|rejetee?)|denegad[oa]|respint[oa]|indeferid[oa]|afgewezen',
    ),
  },
  {
    summary: 'You pay part of each claim',
    isNegatable: true,
    cue: compileCue(
      'deductible of|(policy|compulsory|voluntary|an) excess',
      'selbstbeteiligung|selbstbehalt|franchise de|franquicia|franchigia|franquia|eigen risico',
    ),
  },
  {
    summary: 'Some payments are not refunded',
    cue: compileCue(
      'non-? refundable|not refundable|no refunds?',
      'nicht erstatt*|non rembours*|no reembols*|non rimbors*|nao reembols*',
    ),
  },
  {
    summary: 'There is a minimum commitment',
    cue: compileCue(
      'minimum( annual| monthly)? (term|period|purchase*|order|sales|commitment|quantit*|royalt*|volume)|(purchase|order) (not less than|at least|a minimum)',
      'mindest(vertrags)?laufzeit|engagement (minimum|de \\d+)|permanencia|durata minima|fidelizacao|minimale looptijd',
    ),
  },
  {
    summary: 'The goods remain the seller’s until paid',
    isPaymentRequest: true,
    cue: compileCue(
      'remains?~property~until|retention of title|eigentumsvorbehalt|bleib*~eigentum|reserve de propriete|eigendomsvoorbehoud',
    ),
  },
  {
    summary: 'You must account for the VAT yourself',
    cue: compileCue(
      'reverse-? charge|steuerschuldnerschaft|autoliquidation|inversion del sujeto pasivo|inversione contabile|btw verlegd',
    ),
  },
  {
    summary: 'Report any changes',
    scope: 'letter',
    cue: compileCue(
      '(notify|inform|tell|advise|report)~(change|changes)|changes?~(notify|inform|tell us)',
      'anderungen~mit(zu)?teilen|signal*~changement|wijziging*~door',
    ),
  },
  {
    summary: 'Check the details',
    scope: 'letter',
    cue: compileCue(
      'please (review|check|verify|examine)',
      'bitte (uber)?prufen|prufen sie|veuillez verifier|compruebe|verifique|verifichi|controleer',
    ),
  },
].map((rule) => ({ ...rule, severity: 'info' }));
