import { compileCue } from '../text/cues.js';

export const PRICE_CHANGE_CUE = compileCue(
  '(prices?|rent|fees?|rates?|charges?|premium|tariff|subscription|payment)~(increas*|ris(e|es|ing)|go(es|ing)? up|be (adjusted|raised|revised)|(will|may|subject to) change)',
  '(increase|raise|adjust|change|revise|review)( in| to)?( the| your| our| its)?( monthly| list)? (prices?|rent|fees?|rates?|charges)|(consumer|retail) prices? index',
  '(preis|miet|beitrags)(erhohung|anpassung)*|erhoht sich|(erhohen|steigt|steigen)~(*preis*|*miete|*beitrag)|(*preis*|*miete|*beitrag)~(steigt|steigen|erhoht|angepasst)',
  '(prix|tarifs?|loyer|cotisation|abonnement)~(augment*|revise*|passera)|(hausse|augmentation|revision) d*~(prix|tarifs?|loyer)',
  '(precios?|renta|cuota|tarifa|prezz[oi]|canone|precos?|renda|premio|mensalidade)~(aument*|subir*|sube|increment*|ac?tualiza*|aggiornat*|pass?a(ra)? d[ea])',
  '(subida|aumento) d*~(precios?|prezz[oi]|precos?)|actualiza*~ipc',
  '(prijs|huur|tarief)verhoging|(*prijs|huur|tarie*|premie)~(verhoogd|stijgt|omhoog)|(stijgt|verhogen)~(*prijs|huur|premie)',
);

/** Inside a cue, these reverse its meaning: "the rent will not increase". */
export const NEGATED_VERB_CUE = compileCue(
  "(will|shall|does|do) not|won't|nicht|niet|pas|no se|non|nao",
);

/** Directly before a cue, these reverse its meaning. */
export const NEGATION_CUE = compileCue(
  "no|not|never|without|won't|kein*|nicht|ohne|pas|sans|aucune?|sin|non|senza|nessun*|nao|sem|geen|niet|zonder",
);

/**
 * Clauses that can cost the reader money or a right, most important first.
 *
 * - `isNegatable`: does not apply when the cue is negated.
 * - `exception`: does not apply to a sentence that has this cue.
 * - `usesHeading`: for a sentence with an amount, the cue can begin in the section heading.
 * - `needsTimeLimit`: applies only to a sentence with a period or a date.
 * - `needsAmount`: applies only to a sentence with money or a percentage.
 * - `isPaymentRequest`: does not apply to a paid bill.
 * - `scope`: applies only to a 'contract', or only to a 'letter' (any other document).
 * - `dateRole`: also applies to the sentence of a key date with this role. The summary is then
 *   `datedSummary` followed by the date.
 * - `noticeSummary`: precedes the notice period, when the sentence states one.
 */
export const WARNING_CLAUSE_RULES = [
  {
    summary: 'Renews automatically',
    noticeSummary: 'Renews automatically, with a notice period of',
    isNegatable: true,
    cue: compileCue(
      'automatic*( be)? (renew*|exten*|continu*|convert*)|(renew*|extend*|continues?)~automatically|automatic~(extensions?|renewals?)|auto-?renew*|evergreen',
      '(shall|will)( be)? renew(ed)? (for|annually|on an?)(?!.{1,120}mutual)',
      '(shall|will)( thereafter)?( be)?( deemed)? (renew(ed)?|extend(ed)?|continue|roll over)~(successive|additional|further|consecutive)',
      'year to year thereafter|be extended on each|(continues|renews|becomes|(shall|will|and|thereafter) (continue|renew|become)|continuing)~(year-? to-? year|month-? to-? month)',
      'verlangert (er |es |sie )?sich|(automatisch|stillschweigend)~verlanger*',
      'tacite*~recondu*|(recondu*|renouvel*)~(tacite*|automatique*)',
      '(renov*|renuev*|prorrog*|rinnov*)~(automatic*|tacit*)|(automatic*|tacit*) (renov*|prorrog*|rinnov*)|se (prorrogara|renovara)',
      '(stilzwijgend|automatisch)~verleng*|verleng*~(stilzwijgend|automatisch)',
    ),
  },
  {
    summary: 'Paying late costs extra',
    usesHeading: true,
    isPaymentRequest: true,
    isNegatable: true,
    cue: compileCue(
      'late( payment)? (fees?|charges?|penalt*|interest|surcharge)|penalt*( and|,) interest|interest and penalt*|interest~(continue to|will) accrue',
      '(overdue|past due|unpaid|late payments?|paid late|delinquent|not paid (within|when|by)|after (the )?due date)~(interest|penalt*|fee|charge)',
      '(interest|penalt*|surcharge|(finance|service) charge)(?=~(overdue|past due|unpaid|late\\b|not paid|after the due))',
      'mahn(gebuhr*|kosten|spesen)|verzugszins*|saumniszuschl*',
      '(penalites?|interets?)~retard|retard~(penalites?|interets?)|major(ation|ee?)|frais de recouvrement',
      'recargo|interes(es|si)? d[ei] (de)?mora|(omesso|tardivo|ritardato)~sanzion*|juros de mora|multa por atraso|apos~(multa|juros)',
      'incassokosten|wettelijke rente|aanmaningskosten|te laat~(kosten|rente|boete)',
    ),
  },
  {
    summary: 'The price can change',
    dateRole: 'priceChange',
    datedSummary: 'The price changes on',
    isNegatable: true,
    cue: PRICE_CHANGE_CUE,
  },
  {
    summary: 'There is a time limit to object',
    dateRole: 'objection',
    datedSummary: 'You can object until',
    needsTimeLimit: true,
    cue: compileCue(
      '(to|may|can|you|must) (dispute|appeal|object|contest|disagree)|(request|ask for|file) an? (hearing|appeal|review|objection)|(claims?|complaints?|errors?|discrepanc*)~(made|reported) within',
      'widerspr*|einspruch|einw[ea]nd*|reklamation*|contest(er|ation)|recours|reclamation*',
      'disputar|impugnar|recurso|alegaciones|ricorso|reclamacao|bezwaar',
    ),
  },
  {
    summary: 'A notice period applies',
    noticeSummary: 'There is a notice period of',
    dateRole: 'notice',
    datedSummary: 'To end it, give notice by',
    needsTimeLimit: true,
    maxCount: 2,
    exception: compileCue('breach*|default*|cured?|audit*|inspect*|enter|insurance polic*'),
    cue: compileCue(
      "(days?|weeks?|months?)'?s?'?( of)?( prior| advance)?( written)? notice|notice period|(notice|notif*|cancel*)~(before|prior to|in advance)|(terminat*|cancel*)~notice",
      'kundigungsfrist|frist~*kundig*|(monat*|wochen?|tagen?)~(*kundig*|kundbar)',
      'preavis|preaviso|antelacion|preavviso|disdetta|antecedencia|aviso previo|opzegtermijn|opzeggen',
    ),
  },
  {
    summary: 'You need to respond',
    dateRole: 'reply',
    datedSummary: 'You need to respond by',
    scope: 'letter',
    needsTimeLimit: true,
    maxCount: 2,
    cue: compileCue(
      '(must|please(?! take notice| note| be advised)|need to|required to|have to|should|you have)~(reply|respond|answer|return(ed)?|submit(ted)?|sign(ed)?|complete(d)?|confirm|send|provide|filed?|contact|appear|attend|vacate)',
      '^(complete|reply|respond|return|submit|send|call or write)|rsvp',
      '(bitte*|mussen)~(zuruck*|antwort*|senden|einreichen|reichen|mitteilen|teilen|bestatig*)',
      '(veuillez|merci de|devez|prions)~(retourn*|renvoy*|repond*|transmett*|confirm*|envoy*)',
      '(deben?|deberan?|rogamos|favor)~(respond*|devolv*|envi*|present*|confirm*)',
      '(prega*|preghiamo|deve*|dovra|queira)~(rispond*|restitu*|invia*|conferm*|respond*|devolv*|envi*)',
      '(stuur|graag|moet|dient|verzoeken)~(terug*|reageren|sturen|bevestig*)',
    ),
  },
  {
    summary: 'You need to respond',
    dateRole: 'reply',
    datedSummary: 'You need to respond by',
    scope: 'contract',
  },
  { summary: 'There is a deadline', dateRole: 'deadline', datedSummary: 'There is a deadline on' },
  {
    summary: 'There is a date to attend',
    dateRole: 'appointment',
    datedSummary: 'Takes place on',
    scope: 'letter',
  },
  {
    summary: 'Ignoring this has consequences',
    isPaymentRequest: true,
    scope: 'letter',
    maxCount: 2,
    cue: compileCue(
      '(may|will|could|shall|can|avoid|subject to)~(disconnect*|shut-? off|(be|is) (suspended|cancell?ed|dismissed|terminated|stopped)|evict*|repossess*|foreclos*|lapse|lien|levy|seize|garnish*)',
      'legal (action|proceedings)|collection agency|(default judgment|judgment by default)|bailiffs?|failure to~(result|lead|punish*|subject|may|will)',
      "if (you|we) (do not|don't|fail to)~(will|we'll|may)",
      'gerichtliche*|inkasso*|sperrung|*vollstreckung*|nicht rechtzeitig|andernfalls|ansonsten',
      'poursuites|coupure|huissier|(a defaut|sans reponse|faute de|passe ce delai)~(*(era|eront|erons)|pourr*)',
      'acciones legales|corte del suministro|embargo|via de apremio|gravamen|si (usted )?no (lo hace|paga|responde)|de lo contrario',
      'azioni legali|sospensione della|in mancanza|cobranca coerciva|falta de pagamento|deurwaarder|incassobureau',
    ),
  },
  {
    summary: 'Leaving early costs extra',
    isNegatable: true,
    cue: compileCue(
      '(termination|cancellation|exit) (fees?|charges?|penalt*)',
      'stornogebuhr*|frais de resiliation|penalizacion|penale|opzegvergoeding',
    ),
  },
  {
    summary: 'Paying only the minimum costs more',
    cue: compileCue('only the minimum|minimum payments? only'),
  },
].map((rule) => ({ ...rule, severity: 'warning' }));
