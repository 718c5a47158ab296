import { compileCue, compileLeadingCue, compileTrailingCue } from '../text/cues.js';

/** Roles that point to the future, with their labels, in display order. */
export const FUTURE_DATE_LABELS = {
  due: 'Payment due',
  reply: 'Reply by',
  objection: 'Last day to object',
  notice: 'Last day to give notice',
  withdrawal: 'Last day to return or withdraw',
  deadline: 'Deadline',
  lateFee: 'Paying costs extra after',
  discount: 'Early payment discount ends',
  debit: 'Payment is collected',
  refund: 'Refund expected by',
  appointment: 'Appointment',
  priceChange: 'Price changes',
  renewal: 'Renews',
  end: 'Ends',
};

/** The label of each role, in display order. */
export const DATE_LABELS = {
  ...FUTURE_DATE_LABELS,
  start: 'Starts',
  overdue: 'Payment was due',
  renewedEnd: 'Ends if renewed',
  arrival: 'Arrival',
  departure: 'Departure',
  meterReading: 'Next meter reading',
  nextBill: 'Next bill',
  delivery: 'Delivery or service',
  issued: 'Dated',
  paid: 'Paid',
  ordered: 'Ordered',
  periodStart: 'Period starts',
  periodEnd: 'Period ends',
  other: 'Also mentioned',
};

export const PAYMENT_ROLES = ['due', 'debit', 'overdue'];

const createRule = (role, ...sources) => ({ role, cue: compileCue(...sources) });

/**
 * Labels that identify the role of the date after them. A null role is not displayed. `dated` is
 * the date of some document, which can be this one or one that it refers to.
 */
export const DATE_ROLE_RULES = [
  createRule(
    'due',
    'due(?! to)( date)?|date due|install?ment( date)?|pay (by|before)|payable(?! to)|payment (deadline|terms?)|last date (of|for) payment',
    '*fallig*|zahlbar|zahlungs(ziel|termin|frist)',
    "(date d')?echeance|date limite de (paiement|reglement)|a (payer|regler)",
    '(fecha de |data de )?vencimi?ento|vence|vto|(fecha|data) limite de paga?(o|mento)|pagar (antes|ate|para el)',
    '(data (di )?)?scadenza|da pagare|entro quando',
    'verval(datum|dag)|uiterste betaaldatum|te betalen|betalen voor',
  ),
  createRule('lateFee', 'if~(paid|received|postmarked) after'),
  createRule(
    'overdue',
    '(was|were|fell|became) due|(overdue|past due) since|fallig seit|arrivee? a echeance|echue?|vencid[oa]',
  ),
  createRule(
    'debit',
    'direct debit|auto pay|draft date|(will|to) be (debited|collected|charged|taken|deducted|withdrawn|drafted)',
    'abgebucht|abbuchung*|buchen|eingezogen|lastschrift|prelev*|fecha de (cargo|cobro)|cargara|addebit*|debito (dire|auto)*|data de debito|debitado|afgeschreven|incasso*',
  ),
  createRule(
    'deadline',
    'deadline|last day|(response|reply|answer|brief|form|application|return)s?( is| are)? due( date)?',
    'frist|date limite|(fecha|data) limite',
  ),
  createRule(
    'appointment',
    '(appointment|hearing|trial|meeting|conference)( date)?|(court|report) date|scheduled|appear|interview|inspection|be (held|heard)|(will|a) visit|takes? place',
    '(continued|rescheduled|adjourned|postponed|moved) (to|for)',
    'termin|*versammlung|rendez-vous|audience|convoque*|aura lieu|cita|comparec*|appuntamento|udienza|consulta|afspraak|zitting',
  ),
  createRule(
    'renewal',
    'renewal( date)?|renew(s|ed)?( automatically)? on|due (for renewal|to renew)',
    'verlangerung|hauptfalligkeit|renouvel*|reconduit*|renovacion|renova(ra)?|renueva|rinnovo|renovacao|verlenging',
  ),
  createRule('renewedEnd', 'automatically (extended|renewed) (until|through)'),
  createRule(
    'end',
    'end(s|ing)?( date)?|expir*( date)?|terminat(es?|ing|ion date)|conclud*|(valid|good|continu(es?|ing)|effect|force|runs?) (until|through|to|till)',
    'move-? out( date)?|(cancell?ed|terminated?|cancellation)( effective| date)',
    'endet|(vertrags|miet|laufzeit|versicherungs)?ende|*ablauf*|gultig bis|lauft bis',
    "(date de )?fin|termin[ae]|(valable|engagee?) jusqu'au|finaliza*|valid[oa] (hasta|ate|fino)|scade|termo",
    'eindigt|einddatum|geldig tot|loopt tot',
  ),
  createRule(
    'start',
    '(start*|begin*|commenc*|effective|move-? in)( date)?|takes? effect|with effect from',
    "*beginn|gultig ab|(date d'|prend |prise d')effet|(date de )?debut*",
    '(fecha de |data de )?inicio|comienza|comenzara|en vigor|em vigor|decorr*|inizi[oa]|ingangsdatum|gaat in|startdatum',
  ),
  createRule('periodStart', '(beginning|starting|opening) balance'),
  createRule(
    'periodEnd',
    '(ending|closing) balance|(period|year|quarter|month|cycle) end(ed|ing)?( date)?',
  ),
  createRule('arrival', '(arrival|check-? in)( date)?|anreise|arrivee|llegada|arrivo|aankomst'),
  createRule('departure', '(departure|check-? out)( date)?|abreise|salida|partenza|vertrek'),
  createRule(
    'meterReading',
    'next( scheduled)?( meter)? read*( date)?',
    'nachste ablesung|prochaine? releve|proxima (lectura|leitura)|prossima lettura',
  ),
  createRule(
    'nextBill',
    'next (bill*|invoice|statement|closing)( date)?',
    'nachste rechnung|prochaine facture|proxima fac?tura|prossima (fattura|bolletta)|volgende factuur',
  ),
  createRule(
    'delivery',
    '(delivery|ship*|service) date|date of (service|supply|delivery)|(shipped|delivered) on',
    '(liefer|leistungs)(datum|termin)|(date de )?livraison|(fecha de |data de )?entrega|(data di )?consegna|leverdatum',
  ),
  createRule(
    'ordered',
    'order (date|placed)|(bestell|auftrags|order|bestel)datum|bestellung~vom|date de (la )?commande|fecha del? pedido|data ordine',
  ),
  createRule(
    'paid',
    'paid on|date paid|payment received|last payment',
    'bezahlt am|(paye|regle)e? le|pagad[oa] el|pagat[oa] il|pago em|betaald op',
  ),
  createRule(
    null,
    '(previous|last|current|prior) (meter )?read*( date)?|(leitura|lectura) (anterior|ac?tual)|date of birth|birth date|born|dob|rev|revised|version|printed( on)?',
    'geburtsdatum|geboren|(date de )?naissance|nee? le|(fecha de |data de |data di )?(nacimiento|nascita|nascimento)|nat[oa] (a~)?il|geboortedatum',
    '(loi|decret|ley|decreto|legge|lei|gesetz*)~(du|del?|vom)',
  ),
  createRule(
    'issued',
    '(invoice|bill*|statement|issue|notice|letter|document|receipt|closing|mailing) date|date of (issue|invoice|lease|agreement|contract|(this )?notice)|date (issued|mailed|sent|prepared|processed)',
    '(rechnungs|ausstellungs|beleg|bescheid|factuur )datum|dagtekening',
    "date (de (la )?factur*|d'emission)|fecha (de (la )?)?(emision|factura|expedicion)",
    'data (de emissao|da fatura|(do )?documento|fattura|(di )?emissione)',
  ),
  createRule(
    'dated',
    'issued|dated|(is|agreement|lease|contract)\\W{0,3} (made|executed|signed)|entered into|made (as of|on|this)',
    '(*rechnung|*bescheid|gutschrift|schreiben)~vom|(facture|avoir)~du|(fattura|bolletta|prot)~del',
  ),
];

/** Roles that German and Dutch name after the date: "ist am 1. Mai fällig". */
export const TRAILING_DATE_ROLE_RULES = [
  { role: 'due', cue: compileLeadingCue('(zur zahlung )?fallig|zu (zahlen|uberweisen)') },
  { role: 'paid', cue: compileLeadingCue('(per [a-z]+ )?(bezahlt|beglichen)\\W?$') },
  {
    role: 'appointment',
    cue: compileLeadingCue('(um|a|a las|alle ore|as|om) \\d\\d? ?([:.h]\\d\\d|uhr|uur|h)'),
  },
];

/** Prepositions and generic labels, used when no specific label is found. */
export const WEAK_DATE_ROLE_RULES = [
  createRule(
    'deadline',
    'by(?! and)|before|later than|prior to|have until',
    "bis (zum|spatestens)|spatestens|avant|au plus tard|d'ici|antes|a mas tardar|para el|entro|uiterlijk|voor",
  ),
  createRule('end', "until|through|till|date to|bis|jusqu'au|hasta|fino al|ate|tot"),
  createRule('start', 'from|ab|a (partir|compter)|desde|dal|vanaf|per|met ingang van'),
];

export const GENERIC_DATE_LABEL_PATTERN = /^(?:date|dated|datum|fecha|data)\W*$/;

/** What a letter prints before its own date: a place, a weekday or an article. */
export const DATELINE_PREFIX_PATTERN =
  /^(?:[a-z .'-]{2,30}, ?|[a-z]+day |fait a [a-z -]{2,30} )?(?:den|le|a|il|li|am)? ?$/;

/** Marks a `dated` date as that of another document. */
export const OTHER_DOCUMENT_CUE = compileCue(
  'whereas|certain|original|previous*|prior|your|our|ihre?[mnr]?|unsere?[mnr]?|votre|notre|vostra|nostra',
);

export const WEEKDAY_CUE = compileTrailingCue(
  '(mon|tues|wednes|thurs|fri|satur|sun)day( the)?',
  '(mon|diens|donners|frei|sams|sonn)tag(, den)?|mittwoch(, den)?|(lun|mar|mercre|jeu|vendre|same)di',
  'lunes|martes|miercoles|jueves|viernes|(lune|marte|mercole|giove|vener)di|(maan|dins|woens|donder|vrij|zater)dag',
);

export const RANGE_SEPARATOR_PATTERN =
  /^[ ,]*(?:(?:at )?\d\d?:\d\d ?(?:[ap]\.?m\.?|uhr)?,? )?(?:[-–—]|to|through|thru|until|till|bis(?: zum)?|au?|al|hasta(?: el)?|ate|t\/m|tot(?: en met)?) ?$/;

export const LIST_SEPARATOR_PATTERN = /^(?:[,;] ?|,? (?:and|und|et|y|e|en) )$/;

/** In "two months before 1 May" the date is the anchor of a deadline, not the deadline. */
export const PERIOD_BEFORE_CUE = compileTrailingCue(
  '(days?|weeks?|months?|jours|mois|dias|meses|dagen|maand(en)?) (before|prior to|avant|antes|voor)( [a-z]{1,3})?',
);

/** Follows a date that no longer applies. */
export const SUPERSEDED_CUE = compileLeadingCue(
  '(at [^,]{3,12})?(is|was|has been)( hereby)? (continued|rescheduled|adjourned|postponed|moved|vacated)',
);

export const RECURRENCE_CUE = compileLeadingCue(
  '((of|in) )?(each|every|any|annually)|jede*|eines jeden|de chaque|de cada|di ogni|van (elk|ieder)*',
);

/** A defined term after a date: `1 May 2027 (the "Effective Date")`. */
export const DEFINED_DATE_PATTERN =
  /^[ ,]*\([^)]{0,40}?((?:effective|commencement|start|expiration|expiry|end|termination) date)/;

/** Precedes a numeric day and month. Without it, 15/02 can be a fraction or a clause number. */
export const YEARLESS_DATE_PREFIX =
  'due|due date|by|before|until|bis|zum|am|spatestens|avant le|antes del|hasta el|entro il|ate|uiterlijk';
