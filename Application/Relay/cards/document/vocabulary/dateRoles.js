import { compileCue } from '../text/cues.js';

export const PAYMENT_CUE = compileCue(
  'pay|pay(able|ments?)|paid|amount|balance|remit*|rent|net|terms',
  '*zahl(en|ung*|bar)|uberweis*|*betrag|begleich*|netto|pay(er|ez)|paiement|regle(r|ment)|pag(o|ar|ue|are|amento)|abon(ar|e)|versa(re|mento)|betal*|betaal*|voldoen|over te maken',
);

export const REPLY_CUE = compileCue(
  'reply|respond|response|return*|submit*|dispute|appeal|object|confirm|rsvp|contact us|write to|let us know|apply|register',
  'antwort*|zuruck*|widerspr*|einspruch|einreich*|repon*|retourn*|renvoy*|contest*|respond*|respuesta|disput*|escrib*|devolv*|devuelv*|recurso|rispo*|restitu*|ricorso|resposta|reage*|reactie|bezwaar|terug*',
);

export const CANCELLATION_CUE = compileCue(
  'cancel|cancellation|give*~notice|notice~given|*kundig*|resili*|preavis|preaviso|cancelar|disdett*|recesso|denunci*|opzeg*',
);

export const DISCOUNT_CUE = compileCue(
  '(?<!(no|without|ohne|sans|sin|senza|sem|zonder) )(discount|reduced|skonto|escompte|descuento|sconto|desconto|korting)',
);

/** Display order and label of each role. */
export const DATE_LABELS = {
  due: 'Payment due',
  reply: 'Reply by',
  notice: 'Last day to give notice',
  deadline: 'Deadline',
  discount: 'Early payment discount ends',
  debit: 'Payment is collected',
  appointment: 'Appointment',
  priceChange: 'Price changes',
  renewal: 'Renews',
  end: 'Ends',
  start: 'Starts',
  renewedEnd: 'Ends if renewed',
  meterReading: 'Next meter reading',
  nextBill: 'Next bill',
  delivery: 'Delivery',
  issued: 'Dated',
  paid: 'Paid',
  periodStart: 'Period starts',
  periodEnd: 'Period ends',
  other: 'Also mentioned',
};

/** Labels that identify the role of the date after them. A null role is not displayed. */
export const DATE_ROLE_RULES = [
  {
    role: 'due',
    cue: compileCue(
      'due( date)?|date due|pay (by|before)|payable|payment (deadline|terms?)',
      '*fallig*|zahlbar|zahlungs(ziel|termin|frist)',
      "(date d')?echeance|date limite de (paiement|reglement)|a (payer|regler)",
      '(fecha de |data de )?vencimi?ento|vence|(fecha|data) limite de paga?(o|mento)|pagar (antes|ate)|(data (di )?)?scadenza|da pagare',
      'verval(datum|dag)|uiterste betaaldatum|te betalen',
    ),
  },
  {
    role: 'debit',
    cue: compileCue(
      'direct debit|auto pay|(will|to) be (debited|collected|charged|taken|deducted|withdrawn)|abgebucht|abbuchung|buchen|eingezogen|lastschrift|prelev*|fecha de cargo|cargara|addebit*|debito|debitado|afgeschreven|incasso*',
    ),
  },
  {
    role: 'deadline',
    cue: compileCue('deadline|closing date|last day|frist|date limite|(fecha|data) limite'),
  },
  {
    role: 'appointment',
    cue: compileCue(
      'appointment( date)?|hearing( date)?|court date|scheduled|appear|interview|inspection|be held|will visit|takes? place|check-in|termin|rendez-vous|audience|convoque*|cita|appuntamento|udienza|consulta|afspraak|zitting',
    ),
  },
  {
    role: 'renewal',
    cue: compileCue(
      'renewal( date)?|renews?( automatically)? on|verlangerung|renouvellement|renovacion|rinnovo|renovacao|verlenging',
    ),
  },
  { role: 'renewedEnd', cue: compileCue('automatically (extended|renewed) (until|through)') },
  {
    role: 'end',
    cue: compileCue(
      'end(s|ing)?( date)?|expir*( date)?|terminat(es?|ing|ion date)|(valid|good|continu*|effect|force) (until|through|to)|move-? out( date)?',
      "endet|*ende|ablauf*|gultig bis|lauft bis|(date de )?fin|termin[ae]|valable jusqu'au|finaliza*|valid[oa] (hasta|ate|fino)|scade|termo|eindigt|einddatum|geldig tot|loopt tot",
    ),
  },
  {
    role: 'start',
    cue: compileCue(
      '(start*|begin*|commenc*|effective|move-? in)( date)?|takes? effect',
      "*beginn|gultig ab|(date d'|prend |prise d')effet|(date de )?debut*|(fecha de |data de )?inicio|comienza|comenzara|en vigor|em vigor|decorr*|inizi[oa]|ingangsdatum|gaat in|startdatum",
    ),
  },
  {
    role: 'meterReading',
    cue: compileCue(
      'next( scheduled)?( meter)? read*( date)?|nachste ablesung|prochaine? releve|proxima (lectura|leitura)|prossima lettura',
    ),
  },
  {
    role: 'nextBill',
    cue: compileCue(
      'next (bill*|invoice|statement)( date)?|nachste rechnung|prochaine facture|proxima fac?tura|prossima (fattura|bolletta)|volgende factuur',
    ),
  },
  {
    role: 'delivery',
    cue: compileCue(
      '(delivery|ship*|service) date|date of service|(liefer|leistungs)(datum|termin)|(date de )?livraison|(fecha de |data de )?entrega|(data di )?consegna|leverdatum',
    ),
  },
  {
    role: 'paid',
    cue: compileCue(
      'paid on|date paid|payment received|last payment|bezahlt am|(paye|regle)e? le|pagad[oa] el|pagat[oa] il|pago em|betaald op',
    ),
  },
  {
    role: null,
    cue: compileCue(
      'date of birth|birth date|born|dob|order date|geburtsdatum|geboren|(bestell|auftrags|order)datum|(date de )?naissance|nee? le|date de commande|(fecha de |data de |data di )?(nacimiento|nascita|nascimento)|geboortedatum',
    ),
  },
  {
    role: 'issued',
    cue: compileCue(
      '(invoice|bill*|statement|issue|notice|letter) date|date of (issue|invoice|(this )?notice)|date (issued|mailed)|issued|dated|(is|agreement|lease|contract)\\W{0,3} (made|executed|signed)|entered into',
      "(rechnungs|ausstellungs|beleg|factuur )datum|(*rechnung|*bescheid|gutschrift)~vom|date (de (la )?factur*|d'emission)|facture~du|fecha de (la )?(emision|factura|expedicion)|data (de emissao|da fatura|fattura|(di )?emissione)|fattura~del",
    ),
  },
];

/** Prepositions and generic labels, used when no specific label is found. */
export const WEAK_DATE_ROLE_RULES = [
  {
    role: 'deadline',
    cue: compileCue(
      'by(?! and)|before|later than|prior to|have until|bis (zum|spatestens)|spatestens|avant|au plus tard|antes|a mas tardar|entro|uiterlijk|voor',
    ),
  },
  { role: 'end', cue: compileCue("until|through|till|bis|jusqu'au|hasta|fino al|ate|tot") },
  {
    role: 'start',
    cue: compileCue('from|ab|a (partir|compter)|desde|dal|vanaf|per|met ingang van'),
  },
  { role: 'issued', cue: compileCue('date|datum|fecha|data') },
];

export const RANGE_SEPARATOR_PATTERN =
  /^[ ,]*(?:[-–—]|to|through|thru|until|bis(?: zum)?|au?|al|hasta(?: el)?|ate|t\/m|tot(?: en met)?) ?$/;

/** In "two months before 1 May" the date is the anchor of a deadline, not the deadline. */
export const PERIOD_BEFORE_PATTERN =
  /(?:days?|weeks?|months?|jours|mois|dias|meses|dagen|maand(?:en)?) (?:before|prior to|avant|antes|voor)\b[a-z ]{0,8}$/;

export const RECURRENCE_PATTERN =
  /^\W*(?:(?:of|in) )?(?:each|every|any|annually|jede|eines jeden|de chaque|de cada|di ogni|van (?:elk|ieder))/;

/** A defined term after a date: `1 May 2027 (the "Effective Date")`. */
export const DEFINED_DATE_PATTERN =
  /^[ ,]*\([^)]{0,40}?((?:effective|commencement|start|expiration|expiry|end|termination) date)/;
