import { compileCue } from '../text/cues.js';

export const PRICE_CHANGE_CUE = compileCue(
  '(prices?|rent|fees?|rates?|charges?|premium|tariff|subscription)~(increas*|ris(e|es|ing)|go(es|ing)? up|be (adjusted|raised|revised)|(will|may|subject to) change)|(increase|raise|adjust|change)( in| to)?( the| your| our| its)?( monthly)? (prices?|rent|fees?|rates?)|consumer price index',
  '(preis|miet|beitrags)(erhohung|anpassung|anderung)*|erhoht sich|(erhohen|steigt|steigen)~(*preis*|*miete|*beitrag)|(*preis*|*miete|*beitrag)~(steigt|steigen|erhoht|angepasst)',
  '(prix|tarifs?|loyer|cotisation|abonnement)~(augment*|revise*|passera)|(hausse|augmentation|revision) d*~(prix|tarifs?|loyer)',
  '(precios?|renta|cuota|tarifa|prezz[oi]|canone|precos?|renda|mensalidade)~(aument*|subir*|sube|increment*|ac?tualiza*|aggiornat*)|(subida|aumento) d*~(precios?|prezz[oi]|precos?)|(prijs|huur|tarief)verhoging|(*prijs|huur|tarie*|premie)~(verhoogd|stijgt|omhoog)',
);

/** Directly before or inside a cue, these reverse its meaning. */
export const NEGATION_CUE = compileCue(
  "no|not|never|without|won't|kein*|nicht|ohne|pas|sans|aucune?|sin|non|senza|nessun*|nao|sem|geen|niet|zonder",
);

/**
 * Clauses worth the reader's attention, most important first. A rule with `isNegatable` does not
 * apply when negated; one with `needsTimeLimit` applies only to a sentence with a period or date;
 * one with `isPaymentRequest` does not apply to a paid bill.
 */
export const CLAUSE_RULES = [
  {
    summary: 'Renews automatically',
    noticePrefix: 'Renews automatically, with a notice period of',
    severity: 'warning',
    isNegatable: true,
    cue: compileCue(
      'automatic*( be)? (renew*|exten*|continu*|convert*)|(renew*|extend*|continues?)~automatically|auto-?renew*|(shall|will)( be)? (renew|extend)(ed)? for~(successive|additional|further)',
      'verlangert sich|(automatisch|stillschweigend)~verlanger*|tacite*~recondu*|(recondu*|renouvel*)~(tacite*|automatique*)|(renov*|renuev*|prorrog*|rinnov*)~(automatic*|tacit*)|(automatic*|tacit*) (renov*|prorrog*|rinnov*)|(stilzwijgend|automatisch)~verleng*',
    ),
  },
  {
    summary: 'The price can change',
    severity: 'warning',
    isNegatable: true,
    cue: PRICE_CHANGE_CUE,
  },
  {
    summary: 'Paying late costs extra',
    isPaymentRequest: true,
    severity: 'warning',
    isNegatable: true,
    cue: compileCue(
      'late( payment)? (fees?|charges?|penalt*|interest)|(overdue|past due|unpaid|late payments?|paid late|delinquent)~(interest|penalt*|fee|charge)|(interest|penalt*|surcharge|finance charge)~(overdue|past due|unpaid|late)',
      'mahn(gebuhr*|kosten|spesen)|verzugszins*|saumniszuschl*|(penalites?|interets?|majoration)~retard|retard~(penalites?|interets?)|frais de recouvrement|recargo|interes(es|si)? d[ei] (de)?mora|juros de mora|multa por atraso|incassokosten|wettelijke rente|aanmaningskosten',
    ),
  },
  {
    summary: 'There is a time limit to object',
    severity: 'warning',
    needsTimeLimit: true,
    cue: compileCue(
      '(to|may|can|you|must) (dispute|appeal|object|contest)|request a hearing|widerspr*|einspruch|contest(er|ation)|recours|disputar|impugnar|recurso|ricorso|reclamacao|bezwaar',
    ),
  },
  {
    summary: 'A breach can end the agreement',
    severity: 'info',
    needsTimeLimit: true,
    cue: compileCue(
      '(breach*|default*)~(cured?|remed(y|ied)|terminat*)|(cure|remedy|terminat*)~(breach|default)',
    ),
  },
  {
    summary: 'A notice period applies',
    severity: 'warning',
    needsTimeLimit: true,
    maxCount: 2,
    cue: compileCue(
      "(days?|weeks?|months?)'?s?'?( of)?( prior| advance)?( written)? notice|notice period|(notice|notif*|cancel*)~(before|prior to|in advance)|(terminat*|cancel*)~notice",
      'kundigungsfrist|frist~*kundig*|(monat*|wochen?|tagen?)~(*kundig*|kundbar)|preavis|preaviso|antelacion|preavviso|disdetta|antecedencia|aviso previo|opzegtermijn|opzeggen',
    ),
  },
  {
    summary: 'You need to respond',
    severity: 'warning',
    needsTimeLimit: true,
    maxCount: 2,
    cue: compileCue(
      '(must|please|need to|required to|have to|should|you have)~(reply|respond|return(ed)?|submit(ted)?|sign(ed)?|complete(d)?|confirm|send|filed?|contact|appear|attend|vacate)|^(reply|respond|return|submit|send|call or write)|rsvp',
      '(bitte*|mussen)~(zuruck*|antwort*|senden|einreichen|reichen|mitteilen|teilen|bestatig*)|(veuillez|merci de|devez|prions)~(retourn*|renvoy*|repond*|transmett*|confirm*|envoy*)|(deben?|deberan?|rogamos|favor)~(respond*|devolv*|envi*|present*|confirm*)|(prega*|preghiamo|deve*|dovra|queira)~(rispond*|restitu*|invia*|conferm*|respond*|devolv*|envi*)|(stuur|graag|moet|dient|verzoeken)~(terug*|reageren|sturen|bevestig*)',
    ),
  },
  {
    summary: 'Ignoring this has consequences',
    isPaymentRequest: true,
    severity: 'warning',
    cue: compileCue(
      '(may|will|could|shall)~(disconnect*|shut off|be suspended|evict*|repossess*|legal (action|proceedings)|collection agency|lapse)|failure to~(result|lead)|legal (action|proceedings)~(will|may)',
      'gerichtliche*|inkasso*|sperrung|zwangsvollstreckung|poursuites|coupure|acciones legales|corte del suministro|embargo|azioni legali|sospensione della|cobranca coerciva|deurwaarder',
    ),
  },
  {
    summary: 'Leaving early costs extra',
    severity: 'warning',
    isNegatable: true,
    cue: compileCue(
      '(termination|cancellation|exit) (fees?|charges?|penalt*)|stornogebuhr*|frais de resiliation|penalizacion|penale|opzegvergoeding',
    ),
  },
  {
    summary: 'Paying only the minimum costs more',
    severity: 'warning',
    cue: compileCue('only the minimum|minimum payments? only'),
  },
  {
    summary: 'A failed payment costs extra',
    severity: 'info',
    cue: compileCue(
      '(in|non-?)sufficient funds|(returned|dishonou?red|bounced) (checks?|cheques?|payments?)|rucklastschrift*|frais de rejet',
    ),
  },
  {
    summary: 'You can withdraw for a limited time',
    severity: 'info',
    needsTimeLimit: true,
    cue: compileCue(
      'right to (cancel|withdraw|rescind)|cooling-? off|widerruf*|retractation|desistimiento|ripensamento|livre resolucao|bedenktijd|herroep*',
    ),
  },
  {
    summary: 'Paying early earns a discount',
    isPaymentRequest: true,
    severity: 'info',
    isNegatable: true,
    needsTimeLimit: true,
    cue: compileCue(
      'discount~(paid|pay*)|(early|prompt) payment|skonto|escompte|pronto pago|betalingskorting',
    ),
  },
  {
    summary: 'Conditions apply to the deposit',
    severity: 'info',
    cue: compileCue(
      'deposit~(return*|refund*|forfeit*|withh*)|(return|refund)~deposit|*kaution~zuruck*|depot de garantie~restitu*|(fianza|caucao|cauzionale)~(devol*|devuel*|restitu*)|*borg*~terug*',
    ),
  },
  {
    summary: 'Payment terms',
    severity: 'info',
    isPaymentRequest: true,
    cue: compileCue(
      '(pay|paid|payable|payments?|due|invoiced?s?)~(within~days|(day of|of) (each|every)( calendar)? month)|net \\d\\d|due (up)?on receipt',
      'zahlbar~(innerhalb|binnen|sofort)|sofort fallig|uberweisen sie|(payable|paiement|regler)~(sous|jours|reception|virement)|(pago|pagar|pagamento|pagare)~(dias|giorni)|(betal*|betaal*)~binnen|binnen~(betalen|voldoen|over te maken)',
    ),
  },
  {
    summary: 'You pay part of each claim',
    severity: 'info',
    isNegatable: true,
    cue: compileCue(
      'deductible of|(policy|compulsory|voluntary|an) excess|selbstbeteiligung|selbstbehalt|franchise de|franquicia|franchigia|franquia|eigen risico',
    ),
  },
  {
    summary: 'Some payments are not refunded',
    severity: 'info',
    cue: compileCue(
      'non-? refundable|not refundable|no refunds?|nicht erstatt*|non rembours*|no reembols*|non rimbors*|nao reembols*',
    ),
  },
  {
    summary: 'Exclusivity applies',
    severity: 'info',
    cue: compileCue(
      '(?<!non-? )exclusive (provider|supplier|distribut*|agent|dealer|rights?|licen[cs]e|basis)|(shall not|neither|agrees? not to)~(compete|solicit|directly or indirectly)|non-?compet*|wettbewerbsverbot|non-concurrence|concurrentiebeding',
    ),
  },
  {
    summary: 'There is a minimum commitment',
    severity: 'info',
    cue: compileCue(
      'minimum (term|period|purchase*|order|commitment|quantit*)|mindest(vertrags)?laufzeit|engagement (minimum|de \\d+)|permanencia|durata minima|fidelizacao|minimale looptijd',
    ),
  },
  {
    summary: 'A right of first refusal applies',
    severity: 'info',
    cue: compileCue('right of first (refusal|offer)|vorkaufsrecht'),
  },
  {
    summary: 'Report any changes',
    severity: 'info',
    cue: compileCue(
      '(notify|inform|tell|advise)~(change|changes)~(address|contact|circumstances|details)|(address|contact|circumstances|details)~changes?~(notify|inform|tell)|anderungen~mit(zu)?teilen',
    ),
  },
  {
    summary: 'Check the details',
    severity: 'info',
    cue: compileCue(
      'please (review|check|verify)|bitte (uber)?prufen|prufen sie|veuillez verifier|compruebe|verifique|verifichi|controleer',
    ),
  },
  {
    summary: 'Insurance is required',
    severity: 'info',
    cue: compileCue('(shall|must|required to|agrees to) (maintain|obtain|carry)~insurance'),
  },
  {
    summary: 'One party must cover the other’s losses',
    severity: 'info',
    cue: compileCue('indemnify|hold~harmless'),
  },
  {
    summary: 'Disputes go to arbitration',
    severity: 'info',
    cue: compileCue('(binding|by|to) arbitration|schiedsgericht*'),
  },
  {
    summary: 'Liability is limited',
    severity: 'info',
    cue: compileCue(
      '(not|no event|neither)~be liable|liability~(limited to|not exceed)|haftung~(beschrankt|ausgeschlossen)',
    ),
  },
  { summary: 'A breach can lead to a court order', severity: 'info', cue: compileCue('injuncti*') },
  {
    summary: 'Information must stay confidential',
    severity: 'info',
    cue: compileCue(
      '(keep|kept|hold|held|treat*|maintain)~(confidence|confidential*)|vertraulich|geheimhaltung',
    ),
  },
  {
    summary: 'Transferring or subletting is restricted',
    severity: 'info',
    cue: compileCue(
      '(not|neither|no)~(assign(ed)?|sublet*|sublease)|untervermiet*|sous-lou*|subarr*|subloca*|onderverhu*',
    ),
  },
  {
    summary: 'The courts for disputes are fixed',
    severity: 'info',
    cue: compileCue(
      '(consent*|submit*|exclusive)~jurisdiction|gerichtsstand|tribunal competent|foro competente',
    ),
  },
  {
    summary: 'Changes must be in writing',
    severity: 'info',
    cue: compileCue(
      '(amend*|modif*).{1,180}?(in writing|written (agreement|instrument))|schriftform',
    ),
  },
  {
    summary: 'Also binds successors',
    severity: 'info',
    cue: compileCue('binding~(heirs|successors)'),
  },
];
