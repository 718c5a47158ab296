import { compileCue } from '../text/cues.js';

export const NUMBER_WORDS = {
  1: 'one ein eine einem einen einer eines un une uno una um uma een',
  2: 'two zwei zweier deux dos due dois duas twee',
  3: 'three drei trois tres tre drie',
  4: 'four vier quatre cuatro quattro quatro',
  5: 'five funf cinq cinco cinque vijf',
  6: 'six sechs seis sei zes',
  7: 'seven sieben sept siete sette sete zeven',
  8: 'eight acht huit ocho otto oito',
  9: 'nine neun neuf nueve nove negen',
  10: 'ten zehn dix diez dieci dez tien',
  11: 'eleven elf onze undici',
  12: 'twelve zwolf douze doce dodici doze twaalf',
  14: 'fourteen vierzehn quatorze catorce quattordici catorze veertien',
  15: 'fifteen funfzehn quinze quince quindici vijftien',
  18: 'eighteen achtzehn dix-huit dieciocho diciotto dezoito achttien',
  20: 'twenty zwanzig vingt veinte venti vinte twintig',
  21: 'twenty-one einundzwanzig',
  24: 'twenty-four vierundzwanzig vingt-quatre veinticuatro ventiquattro vierentwintig',
  28: 'twenty-eight',
  30: 'thirty dreißig dreissig trente treinta trenta trinta dertig',
  36: 'thirty-six trente-six',
  45: 'forty-five quarante-cinq',
  60: 'sixty sechzig soixante sesenta sessanta sessenta zestig',
  90: 'ninety neunzig quatre-vingt-dix noventa novanta negentig',
  120: 'one-hundred-twenty one-hundred-and-twenty',
  180: 'one-hundred-eighty one-hundred-and-eighty',
};

export const DURATION_UNITS = {
  days: 'days?|tage?n?|jours?|dias?|giorn[oi]|gg|dag(?:en)?',
  weeks: 'weeks?|wochen?|semaines?|semanas?|settiman[ae]|weken',
  months: 'months?|monat(?:en?|s)?|mois|mes(?:es|[ei])?|maand(?:en)?',
  years: 'years?|jahr(?:e[ns]?)?|ans?|annees?|anos?|ann[oi]|jaar|jaren',
};

export const BUSINESS_DAY_WORDS =
  'business|working|werk|arbeits|ouvres|ouvrables|habiles|laborables|lavorativi|uteis';

/** Text that ends directly before a period counted forwards. */
export const WITHIN_PATTERN =
  /(?:within|(?:no|not) later than|due(?: in)?|you have|net|terms?|innerhalb(?: von)?|binnen|zahlungsziel|zahlbar(?: in)?|sous|dans (?:les|un delai d[e'])|(?:paiement|payable|reglement|echeance|pago|pagamento)(?: a)?|plazo(?: maximo)? de|dentro de(?: los)?|entro|prazo(?: maximo)? de|betalingstermijn)\W{0,3}$/;

export const BEFORE_PATTERN =
  /^[^.;]{0,45}?\b(?:before|prior to|in advance of|preceding|vor|zum|avant|antes|antelacion|antecedencia|prima|voor)\b/;

export const NOTICE_PERIOD_PATTERN = /^\W{0,2}s? ?(?:prior |advance |written )*notice/;

export const AFTER_PATTERN =
  /^\W{0,3}(?:net(?:to)? )?(?:of|after|from|following|beginning|nach|ab|a compter|suivant|apres|a partir|desde|siguientes|contados|dalla|dal|apos|a contar|na|vanaf)\b/;

/** Events that a period is counted from. `role` is null when the document cannot date the event. */
export const ANCHOR_RULES = [
  {
    role: null,
    cue: compileCue(
      'receipt|receiv*|service of|delivery|erhalt|zugang|zustellung|bekanntgabe|reception|recepcion|notificacion|ricevimento|ricezione|rece[bcp]*|ontvangst',
      'end of ~(month|quarter|calendar year|fiscal year)|(monats|quartals)ende',
    ),
  },
  {
    role: 'end',
    cue: compileCue(
      'expir*|end date|(end|termination|conclusion) of~(term|period|lease|tenancy|contract|agreement)|renewal|anniversary',
      'ablauf*|vertragsende|laufzeitende|ende der|echeance|terme|fin du contrat|vencimiento|finalizacion|scadenza|termo|termino|einde|einddatum|afloop',
    ),
  },
  { role: 'due', cue: compileCue('due date|falligkeit|vervaldatum') },
  { role: 'start', cue: compileCue('(effective|commencement|start) date|vertragsbeginn') },
  {
    role: 'issued',
    cue: compileCue(
      'date (of (this|the) (letter|notice|invoice|bill|statement|decision)|of (invoice|issue)|above|shown|on this)|(invoice|issue|bill|statement|notice|above) date|this (letter|notice)',
      "*datum|rechnungsstellung|date (de|du|d'emission)|fecha|data|dagtekening",
    ),
  },
];

export const TERM_CUE = compileCue(
  '(initial|minimum|fixed|original|lease|contract) (term|period)|term of (this|the)|(for|have) an? (term|period)|duration|term(?= ?(:|is|of|shall be|will be))|(continue|remain|in effect|in force|effective|valid)~for|(continue|run|last)s? for',
  '*laufzeit|vertragsdauer|dauer von|duree|duracion|vigencia|permanencia|durata|duracao|fidelizacao|looptijd|duur van',
);

export const AGREEMENT_CUE = compileCue(
  'term|agreement|contract|lease|tenancy|membership|subscription|*vertrag*|*laufzeit|contrat*|bail|duree|duracion|durata|duracao|*overeenkomst|looptijd',
);

export const RENEWAL_CUE = compileCue(
  'renew*|extend*|successive|additional|verlanger*|reconduc*|reconduit*|renouvel*|prorrog*|renov*|renuev*|rinnov*|verleng*',
);

export const NOTICE_CUE = compileCue(
  'notice|notif*|cancel*|terminat*|*kundig*|preavis|resili*|denonc*|preaviso|comuni*|disdett*|recesso|preavviso|denunci*|opzeg*|opgezegd|opzegt',
);
