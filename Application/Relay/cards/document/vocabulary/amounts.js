import { compileCue, compileLeadingCue } from '../text/cues.js';

export const AMOUNT_DUE_LABEL = 'Amount due';
export const BALANCE_LABEL = 'New balance';
export const DEPOSIT_LABEL = 'Deposit';
export const FEE_LABEL = 'Fee';
export const FINE_LABEL = 'Fine';
export const GENERIC_AMOUNT_LABEL = 'Amount';
export const LATE_FEE_LABEL = 'Late fee';
export const MINIMUM_PAYMENT_LABEL = 'Minimum payment';
export const OVERDUE_LABEL = 'Overdue';
export const PAID_LABEL = 'Paid';
export const PREMIUM_LABEL = 'Premium';
export const PREVIOUS_BALANCE_LABEL = 'Previous balance';
export const REFUND_LABEL = 'Refund';
export const REGULAR_PAYMENT_LABEL = 'Regular payment';
export const RENT_LABEL = 'Rent';
export const TAX_LABEL = 'Tax';
export const TOTAL_LABEL = 'Total';

/** Displayed before the references, in this order. */
export const PRIMARY_AMOUNT_LABELS = [
  AMOUNT_DUE_LABEL,
  BALANCE_LABEL,
  TOTAL_LABEL,
  MINIMUM_PAYMENT_LABEL,
  REFUND_LABEL,
  RENT_LABEL,
  'Salary',
  FINE_LABEL,
  OVERDUE_LABEL,
  PREMIUM_LABEL,
  'Purchase price',
  REGULAR_PAYMENT_LABEL,
  DEPOSIT_LABEL,
  'Credit limit',
];

/** Displayed after the references, in this order. */
export const SECONDARY_AMOUNT_LABELS = [
  LATE_FEE_LABEL,
  'If paid late',
  'Minimum commitment',
  'Price',
  FEE_LABEL,
  GENERIC_AMOUNT_LABEL,
  PAID_LABEL,
  'Deductible',
  'Loan principal',
  'Liability limit',
  'Insurance cover',
  TAX_LABEL,
  PREVIOUS_BALANCE_LABEL,
];

/** In a contract, these words describe future invoices or are ordinary prose. */
export const BILL_ONLY_LABELS = [
  AMOUNT_DUE_LABEL,
  BALANCE_LABEL,
  OVERDUE_LABEL,
  PAID_LABEL,
  TAX_LABEL,
  PREVIOUS_BALANCE_LABEL,
  null,
];

const createRule = (label, ...sources) => ({ label, cue: compileCue(...sources) });

/** Labels that precede an amount, in matching order. A null label is not displayed. */
export const AMOUNT_RULES = [
  createRule(
    MINIMUM_PAYMENT_LABEL,
    'min(imum|\\.)? (payment|amount due|due)|mindestbetrag|paiement minimum|pag(o|amento) minimo',
  ),
  createRule(
    PREVIOUS_BALANCE_LABEL,
    '(previous|last|prior|opening|beginning)( unpaid| outstanding)? (balance|bill|statement|amount|dues?|total)|(brought|balance) forward',
    'alter (saldo|kontostand)|solde precedent|ancien solde|saldo (anterior|precedente)|vorig saldo',
  ),
  createRule(
    LATE_FEE_LABEL,
    'late( payment)? (fee|charge|penalty)s?',
    'mahn(gebuhr*|kosten)|saumniszuschlag|frais de (retard|recouvrement)|indemnite forfaitaire|recargo|aanmaningskosten',
  ),
  createRule('If paid late', '(if|amount|total) (paid |due |payable |received |postmarked )?after'),
  createRule(OVERDUE_LABEL, 'past due|overdue|arrears|ruckstand|ausstehende*|impaye*|achterstand'),
  createRule(
    'Deductible',
    'deductible|(policy|compulsory|voluntary|total) excess|selbstbeteiligung|selbstbehalt|franchise de|franquicia|franchigia|franquia|eigen risico',
  ),
  createRule(
    DEPOSIT_LABEL,
    '(?<!direct )deposit(?! paid)|*kaution|depot de garantie|fianza|deposito cauzionale|caucao|waarborgsom|borg',
  ),
  createRule(
    REFUND_LABEL,
    'refund (of|amount|due)|(will|to) refund|we owe you',
    'guthaben|erstattung*|en votre faveur|a rembourser|a devolver|rimborso|terug te ontvangen',
  ),
  createRule(
    AMOUNT_DUE_LABEL,
    '(amount|balance|total|payment|premium)( now)? (due|owed|owing|payable|outstanding)|(amount|total|left|balance) to pay|due now|net payable',
    'please (pay|remit)|pay this amount|you (still )?owe|(outstanding|unpaid) (balance|amount)|total( amount)? of the debt|(patient|your) responsibility',
    'zu (be)?zahlen*|zahl(ungs)?betrag|(offener?n?|falliger?) *betrag|restbetrag|nachzahlung*|gesamtforderung',
    'a (payer|regler)|(montant|reste|restant|solde|total) du(?! [a-z])',
    '(cantidad|monto|saldo) adeudad[oa]|a pagar|a ingresar|importe pendiente|total de la deuda|(da|devo) pagare|(importo|totale)( complessivo)? dovuto|em divida',
    'te (betalen|voldoen)|openstaand*',
  ),
  createRule(
    BALANCE_LABEL,
    '(new|closing|ending|statement|current|account) balance|^balance(?=\\W{0,3}$)',
    'neuer (saldo|kontostand)|nouveau solde|(nuevo|nuovo|novo|nieuw) saldo|saldo finale?|eindsaldo',
  ),
  createRule('Credit limit', 'credit (limit|line)|kreditlimit|verfugungsrahmen|limite de credito?'),
  createRule(
    'Insurance cover',
    'insurance~(least|less than|amount|limits?)|coverage (of|amount|limit)|sum insured',
  ),
  createRule('Liability limit', 'liab*~(exceed|limited to|in excess of)'),
  createRule(
    'Minimum commitment',
    'minimum( annual)? (purchase|order|sales|commitment|spend)*|(purchase|order|spend)~(not less than|at least|a minimum)',
  ),
  createRule('Loan principal', 'principal (balance|amount|sum)|outstanding principal|loan amount'),
  createRule(
    PAID_LABEL,
    '(amount|total|already|deposit|you) paid|payments? (received|made)|^paid(?! in| out)|^(visa|mastercard|amex|cash|paypal)(?! advance| price|back)',
    'anzahlung*|bereits (be|ge)zahlt|gezahlter betrag|deja (regle|paye)|montant (regle|paye)|acompte|acconto|(total|importe) pagado|valor pago|reeds (betaald|voldaan)|^(betaald|bezahlt|paye|regle|pagado|pagato)',
  ),
  createRule(
    TOTAL_LABEL,
    'grand total|(invoice|order|bill) (total|amount|value)|total~(premium|incl*|inc|with (tax|vat))',
    '*brutto*|(rechnungs|end)(betrag|summe|total)(?! ohne| netto)|gesamtbeitrag|(gesamt*|summe)~inkl|ttc',
    'total( importe)? fac?tura|total (con|com) iva|valor do documento|totale (fattura|documento|bolletta)|factuur (totaal|bedrag)|totaal*~incl*',
  ),
  createRule(
    null,
    'sub-? tota*|net|excl*|(before|without) tax*|untaxed|discount|savings|below|estimated|escrow',
    'total (payments|credits|deposits|withdrawals|fees|interest|weight|quantity|usage)',
    '*netto*|ohne (ust|mwst|umsatzsteuer)|zwischensumme|ht|hors|base|imponib*|grondslag',
  ),
  createRule(
    RENT_LABEL,
    'rent|rental|*miete|loyer|renta|alquiler|canone|affitto|renda|aluguel|huur(prijs)?',
  ),
  createRule(
    PREMIUM_LABEL,
    'premium|*beitrag|*pramie|cotisation|prima (anual|total)|premio|premie',
  ),
  createRule(TAX_LABEL, 'tax(es)?|vat|[cis]?gst|mwst|ust|*steuer*|tva|iva|btw'),
  createRule(TOTAL_LABEL, 'total|gesamt*|summe|totale|totaal*'),
  createRule('Salary', 'salary|wages?|*gehalt|salaire|remuneration|salario|retribuzione|salaris'),
  createRule(
    'Purchase price',
    '(purchase|sale) price|(option|right) to purchase|kaufpreis|prix de vente|precio de (compra|venta)|koopsom',
  ),
  createRule(
    FINE_LABEL,
    'fine of|penalty (charge|of)|(buß|verwarnungs)geld|geldbuße|amende|multa|sanzione|coima|boete',
  ),
  createRule(
    REGULAR_PAYMENT_LABEL,
    '(monthly|quarterly|annual)( [a-z]+)? (payment|amount|benefit|charge|price|cost|dues)s?|install?ments?',
    'abschlag*|monatlich*|mensu*|cuota|mensil*|rata|mensal*|maand*|termijnbedrag',
  ),
  createRule(FEE_LABEL, 'fees?|retainer|royalty|bonus|*gebuhr|frais|honoraires|tasa|taxa'),
  createRule('Price', 'price (is|of|will|shall)|rate of'),
  createRule(
    GENERIC_AMOUNT_LABEL,
    '(sum|amount|payment|cost|charge) of|pay|costs?|collect|must receive',
    'betrag|in hohe von|somme de|montant de|importe|importo|valor|bedrag van',
  ),
];

/** Labels that directly follow an amount: "a $15 late fee". */
export const TRAILING_AMOUNT_RULES = [
  [LATE_FEE_LABEL, 'late( payment)? (fee|charge)'],
  [DEPOSIT_LABEL, '(as )?(an? |the )?(security |damage )?deposit|(en concepto )?de fianza'],
  [RENT_LABEL, '(as|in|for) (monthly )?rent'],
  ['Deductible', 'deductible|excess|selbstbeteiligung'],
  ['Insurance cover', '(per|each) occurrence'],
  [FEE_LABEL, '([a-z-]+\\s)?fee'],
].map(([label, source]) => ({ label, cue: compileLeadingCue(source) }));

/** A company's share capital is printed with its name, and is nothing to pay. */
export const SHARE_CAPITAL_CUE = compileCue('par value|au capital|capitale? sociale?|stammkapital');

export const MONTHLY_CUE = compileLeadingCue(
  '(per|a|each|every)( calendar)? month|month(ly)?|mo|pcm',
  '(pro|im) monat|monatlich|par mois|al mes|mensual*|al mese|por mes|per maand',
);

/** Stands between the old and the new amount: "from $10 to $12". */
export const CHANGE_SEPARATOR_PATTERN = /^ (?:(?:per|a) [a-z]{4,5} )?(?:to|auf|a|para|naar) $/;
