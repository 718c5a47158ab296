import { compileCue, compileLeadingCue, compileTrailingCue } from '../text/cues.js';

/** Precedes a period that is counted forwards. */
export const WITHIN_CUE = compileTrailingCue(
  'within( the next)?|in the next|payment|valid for|(no|not) later than|due( in)?|you have|(day|end) of the period of|net|terms?( of payment)?',
  'innerhalb( von| der nachsten)?|innert|binnen|zahlungs(ziel|frist|bedingung*)|zahlung|zahlbar( in)?',
  "sous|dans (les|un delai d[e'])|disposez d'un delai de|(paiement|payable|reglement|echeance)( a)?",
  '(pago|pagamento|vencimi?ento|bonifico|ri\\.?ba)( a)?|(plazo|prazo)( maximo)? de|dentro de( los)?|dispone de|entro|betalingstermijn',
);

/** Follows a period that is counted forwards. */
export const AFTER_CUE = compileLeadingCue(
  '(net(to)? )?(of|after|from|following|beginning|nach|ab|a compter|suivant|apres)',
  '(naturales,? )?(a partir|desde|siguientes|contados)|dalla|dal|apos|a contar|na|vanaf',
);

/** Follows a period that is counted backwards, possibly after words such as "written notice". */
export const BEFORE_CUE = compileCue(
  '^([^.;]{0,45}?|[^.;]{0,12}more than[^.;]{0,45}?)\\b(before|prior (there)?to|in advance of|preceding|vor|zum|avant|antes|antelacion|antecedencia|prima|voor)',
);

export const UPPER_BOUND_CUE = compileCue('(nor|not?) more than');
/** Follows a period that starts with an event which may never happen. */
export const CONDITIONAL_START_CUE = compileLeadingCue('if|when|whenever|wenn|falls|en cas|indien');

export const NET_CUE = compileLeadingCue('(rein )?net(to|s)?|ohne abzug');
export const MONTH_END_CUE = compileLeadingCue(
  'end of month|eom|fin de mois|(data fattura )?fine mese|(d\\.?f\\.? )?f\\.?m|fin de mes',
);

/** Follows a notice period. */
export const NOTICE_SUFFIX_CUE = compileLeadingCue(
  's? (of )?(prior |advance |written |previous ){0,3}(notice|notification)',
  'in advance|vorher|im voraus|de (preavis|preaviso|antelacion|antecedencia)|di (preavviso|anticipo)|van tevoren',
);

/** Precedes a notice period. */
export const NOTICE_PREFIX_CUE = compileTrailingCue(
  'notice( period)?( of| is)?( at least| not less than)?',
  'kundigungsfrist( von| betragt)?|mit einer frist von|(preavis|preaviso|preavviso|aviso previo) d[ei]( almeno)?|opzegtermijn( van| is| bedraagt)?',
);

/** Events that a period is counted from. `role` is null when the document cannot date the event. */
export const ANCHOR_RULES = [
  {
    role: null,
    cue: compileCue(
      'receipt|receiv*|service of|served|delivery|shipment|end of~(month|quarter|calendar year|fiscal year)',
      'erhalt|*eingang|zugang|zustellung|bekanntgabe|(monats|quartals)ende|reception|recepcion|notificacion|notifica|ricevimento|ricezione|rece[bcp]*|ontvangst',
    ),
  },
  {
    role: 'end',
    cue: compileCue(
      'expir*|end date|ends|renew*|anniversary|(end|termination|conclusion|last day) of~(term|period|lease|tenancy|contract|agreement)',
      'ablauf*|vertragsende|laufzeitende|ende der|echeance|terme|fin du contrat|vencimiento|finalizacion|terminacion|scadenza|termo|termino|einde|einddatum|afloop',
    ),
  },
  { role: 'due', cue: compileCue('due date|falligkeit|vervaldatum') },
  {
    role: 'appointment',
    cue: compileCue(
      'hearing|trial|report date|appointment|termin|audience|udienza|zitting|afspraak',
    ),
  },
  { role: 'start', cue: compileCue('(effective|commencement|start) date|vertragsbeginn') },
  {
    role: 'issued',
    cue: compileCue(
      'date (of (this|the) (letter|notice|invoice|bill|statement|decision|order)|of (invoice|issue|purchase)|above|shown|on this|at the top)',
      '(invoice|issue|bill|billing|statement|notice|mailing|above) date|this (letter|notice|order)|today|this date|date hereof|invoice|purchase',
      "*datum|rechnungsstellung|date (de|du|d'emission)|envoi|fecha|data|dagtekening",
    ),
  },
];

/** Precedes the length of a contract. */
export const TERM_CUE = compileCue(
  '(initial|minimum|fixed|original|primary|lease|contract|rental) (term|period)|term (of (this|the)|hereof)|(for|have|has) an? term|duration',
  'term\\W{0,3}(:|is|of|means|shall|will)|^term',
  '*laufzeit|vertragsdauer|dauer von|duree|duracion|vigencia|permanencia|durata|duracao|fidelizacao|pelo prazo|looptijd|duur van',
);

/** Precedes the length of anything, which is the contract only after AGREEMENT_SUBJECT_CUE. */
export const LENGTH_CUE = compileCue(
  '(for|have|has) a period|(continue*|remain*|in effect|in force|effective|valid)~(for|until the date)|(run|last|extend)s? for',
  '(expire|end|terminat)(e|e?s|ing)?( on the date)?( that is| which is)?(?=\\W{0,3}$)',
);

export const AGREEMENT_SUBJECT_CUE = compileCue(
  '(?<!(under|in|of|with|by) (this|the) )(agreement|contract|lease|tenancy|engagement|employment|appointment|licen[cs]e)',
  '^\\W{0,3}(it|term)',
);

export const TERM_OF_CUE = compileTrailingCue('an?( initial)? term of');
export const TERM_HEADING_CUE = compileCue(
  'term|termination|duration|period|mietzeit|*laufzeit|duree',
);

/** Follows a term that is counted from an event which the contract does not date. */
export const UNDATED_START_CUE = compileLeadingCue(
  '(from|after|following|(commencing|beginning|starting) (on|upon|with))~(launch|closing|first (commercial|sale|deliver*|shipment)|approval|completion|go-? live|opening)',
);

/** Follows the length of a contract: "a twelve-month period". */
export const TERM_SUFFIX_CUE = compileLeadingCue(
  '(initial |fixed )?(term|anniversary|lease|tenancy|contract|agreement|period (commenc|beginn|start)*)',
);

/** Follows a term whose first day is not counted: "two years from 1 May" ends on 1 May. */
export const EXCLUSIVE_START_CUE = compileLeadingCue(
  'from(?! and including)|after|following|thereafter|later|anniversary',
);

/** Follows a period that is not the length of the contract. */
export const OTHER_PERIOD_CUE = compileLeadingCue(
  '(period )?(after|following|from) (the |any |such )?(effective )?(date of )?(expir*|terminat*|end|deliver*|shipment|install*|accept*)',
  'before|prior|vor|avant',
);

/** Precedes a period that is not the length of the contract. */
export const OTHER_SUBJECT_CUE = compileCue(
  'during the term|throughout|surviv*|warrant*|confidential*|records|(after|following) (the )?(terminat*|expir*)|probation*|(contract|fiscal|calendar) year\\W{1,3}(shall )?means?',
);

export const AGREEMENT_CUE = compileCue(
  'term|duration|(minimum|initial) period|(effective|commencement|expiration) date|*agreement|amendment|contract|licen[cs]e|services|premises|lease|tenancy|engagement|engagee?|employment|membership|subscription|policy|cover(age)?',
  '*vertrag*|*laufzeit|mietverhaltnis|contrat*|bail|duree|duracion|durata|duracao|*overeenkomst|looptijd',
);

export const RENEWAL_CUE = compileCue(
  'renew*|exten(ded|sion)*|extend(?! for a (term|period))|successive|additional|further (term|period)s?|rolls? over|year-? to-? year',
  'verlanger*|reconduc*|reconduit*|renouvel*|prorrog*|renov*|renuev*|rinnov*|verleng*',
);

export const NOTICE_CUE = compileCue(
  'notice|notif*|cancel*|terminat*',
  '*kundig*|preavis|resili*|denonc*|preaviso|avis[ea]*|comuni*|disdett*|recesso|preavviso|denunci*|opzeg*|opgezegd',
);

/** Ending a contract for a reason other than a breach. */
export const TERMINATION_CUE = compileCue(
  '^(?!.{0,1200}(breach|default|cure)).{0,1200}?\\b(terminat*|cancel*|end|move-? out|vacate|*kundig*|resili*|conge|desist*|reced*|disdett*|denunci*|opzeg*)',
);
