import { compileCue } from '../text/cues.js';

export const AMOUNT_DUE_LABEL = 'Amount due';
export const MINIMUM_PAYMENT_LABEL = 'Minimum payment';
export const OVERDUE_LABEL = 'Overdue';
export const PAID_LABEL = 'Paid';
export const TAX_LABEL = 'Tax';
export const TOTAL_LABEL = 'Total';

/** Amount labels in matching order. `priority` is the display order; a null label is ignored. */
export const AMOUNT_RULES = [
  {
    label: MINIMUM_PAYMENT_LABEL,
    priority: 2,
    cue: compileCue(
      'min(imum|\\.)? (payment|amount|due)|mindestbetrag|paiement minimum|pag(o|amento) minimo',
    ),
  },
  {
    label: 'Previous balance',
    priority: 9,
    cue: compileCue(
      '(previous|last|prior|opening|beginning) (balance|bill|statement|amount)|(brought|balance) forward|alter saldo|solde precedent|saldo (anterior|precedente)',
    ),
  },
  {
    label: 'Late fee',
    priority: 6,
    cue: compileCue(
      'late( payment)? (fee|charge)s?|mahn(gebuhr*|kosten)|saumniszuschlag|frais de (retard|recouvrement)|recargo|aanmaningskosten',
    ),
  },
  {
    label: 'If paid late',
    priority: 6,
    cue: compileCue('(if|amount|total) (paid|due|received|postmarked) after'),
  },
  {
    label: OVERDUE_LABEL,
    priority: 3,
    cue: compileCue('past due|overdue|arrears|ruckstand|ausstehende*|impaye*|achterstand'),
  },
  {
    label: 'Deposit',
    priority: 4,
    cue: compileCue(
      'deposit|*kaution|depot de garantie|fianza|deposito cauzionale|caucao|waarborgsom|borg',
    ),
  },
  {
    label: AMOUNT_DUE_LABEL,
    priority: 0,
    cue: compileCue(
      '(amount|balance|total|payment)( now)? (due|owed|owing|payable|outstanding)|(amount|total|left) to pay|please pay|pay this amount|you owe|outstanding (balance|amount)',
      'zu zahlen*|zahl(ungs)?betrag|(offener?n?|falliger?) betrag|restbetrag|nachzahlung|gesamtforderung',
      'a (payer|regler)|(montant|reste|solde|total) du(?! [a-z])|a pagar|a ingresar|importe pendiente|total de la deuda|da pagare|(importo|totale) dovuto|em divida|te (betalen|voldoen)|openstaand*',
    ),
  },
  {
    label: 'New balance',
    priority: 1,
    cue: compileCue(
      '(new|closing|ending|statement|current) balance|neuer (saldo|kontostand)|nouveau solde|(nuevo|nuovo|novo|nieuw) saldo',
    ),
  },
  {
    label: 'Credit limit',
    priority: 5,
    cue: compileCue('credit (limit|line)|kreditlimit|verfugungsrahmen|limite de credito?'),
  },
  {
    label: 'Refund',
    priority: 2,
    cue: compileCue(
      'refund (of|amount|due)|guthaben|erstattung*|a devolver|rimborso|terug te ontvangen',
    ),
  },
  {
    label: PAID_LABEL,
    priority: 7,
    cue: compileCue(
      '(amount|total|already) paid|payments? received|anzahlung*|bereits (be|ge)zahlt|deja (regle|paye)|acompte|acconto|reeds betaald',
    ),
  },
  {
    label: TOTAL_LABEL,
    priority: 1,
    cue: compileCue(
      'grand total|invoice (total|amount)|total~(incl*|with (tax|vat))|*brutto*|(rechnungs|end)(betrag|summe)|(gesamt*|summe)~inkl|ttc|total fac?tura|total (con|com) iva|totale (fattura|documento|bolletta)|factuur (totaal|bedrag)|totaal*~incl*',
    ),
  },
  {
    label: null,
    cue: compileCue(
      'sub-? tota*|net|*netto*|excl*|before tax|zwischensumme|ht|hors|base|imponib*|grondslag|discount|savings',
    ),
  },
  {
    label: 'Rent',
    priority: 2,
    cue: compileCue(
      'rent|rental|*miete|loyer|renta|alquiler|canone|affitto|renda|aluguel|huur(prijs)?',
    ),
  },
  {
    label: 'Premium',
    priority: 3,
    cue: compileCue('premium|*beitrag|*pramie|cotisation|prima anual|premio|premie'),
  },
  {
    label: TAX_LABEL,
    priority: 8,
    cue: compileCue('tax(es)?|vat|gst|mwst|ust|*steuer*|tva|iva|btw'),
  },
  { label: TOTAL_LABEL, priority: 1, cue: compileCue('total|gesamt*|summe|totale|totaal*') },
  {
    label: 'Salary',
    priority: 2,
    cue: compileCue('salary|wages?|*gehalt|salaire|remuneration|salario|retribuzione|salaris'),
  },
  {
    label: 'Purchase price',
    priority: 3,
    cue: compileCue(
      '(purchase|sale) price|(option|right) to purchase|kaufpreis|prix de vente|precio de (compra|venta)|koopsom',
    ),
  },
  {
    label: 'Fine',
    priority: 2,
    cue: compileCue(
      'fine of|penalty( charge)?|(buß|verwarnungs)geld|amende|multa|sanzione|coima|boete',
    ),
  },
  {
    label: 'Regular payment',
    priority: 3,
    cue: compileCue(
      '(monthly|quarterly|annual)( [a-z]+)? (payment|fee|charge|price|cost|dues)s?|install?ments?|abschlag*|monatlich*|mensu*|cuota|mensil*|mensal*|maand*|termijnbedrag',
    ),
  },
  { label: 'Fee', priority: 7, cue: compileCue('fees?|*gebuhr|frais|honoraires|tasa|taxa') },
  {
    label: 'Amount',
    priority: 7,
    cue: compileCue(
      '(sum|amount|payment|price|cost) of|pay|costs?|betrag|in hohe von|somme de|montant de|importe|importo|valor|bedrag van',
    ),
  },
];

/** Statements that nothing is left to pay. */
export const PAID_CUE = compileCue(
  '^paid(?! ?(by|to|in|out|on or|after|before))|(has been|was|already|fully|status:?) (pre)?paid|^paid (in full|by (card|credit|debit|visa|mastercard|paypal|cash))|no payment (is )?(due|required|needed)|nothing to pay|do not pay(?=\\W{0,2}$)',
  '^bezahlt|(bereits|wurde|ist) (be|ge)(zahlt|glichen)|dankend erhalten|acquittee?|^payee?$|(a ete|facture) (payee?|reglee?)|^pagad[oa]|(ha sido|factura|esta|ya) pagad[oa]|^pagat[oa]|(gia|stata|fattura) pagata|^pag[oa]$|(foi|fatura) pag[oa]|^betaald|vooruitbetaald|(reeds|is|al) (betaald|voldaan)',
);

/** Makes a statement about payment hypothetical, negative, partial or about an earlier bill. */
export const PAID_EXCEPTION_CUE = compileCue(
  'if|unless|until|once|when|should|not(?! pay)|deposit|part*|previous|last',
  'falls|wenn|sollte*|sofern|bis|nicht|anzahlung|si|pas|acompte|caso|se|non|nao|acconto|indien|als|mocht|niet|heeft u al',
);

export const DIRECT_DEBIT_CUE = compileCue(
  "will( automatically)? be( automatically)? (debited|collected|taken|withdrawn|charged to)|we( will|'ll) (collect|take|debit)|enrolled in auto pay",
  '(wird|werden)~(abgebucht|eingezogen)|(buchen|ziehen) wir|wir (buchen|ziehen)|(sera|serez) preleve*|se cargara|sera cargad[oa]|(sara|verra) addebitat[oa]|sera debitad[oa]|wordt~(afgeschreven|geincasseerd)',
);
