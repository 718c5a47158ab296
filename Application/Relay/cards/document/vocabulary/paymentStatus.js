import { compileCue } from '../text/cues.js';

/** Statements that nothing is left to pay. */
export const PAID_CUE = compileCue(
  '^(pre)?paid(?! ?(by|to|in|out|on or|after|before|this|year))|(has been|was|already|fully|status:?) (pre)?paid',
  '^paid (in full|(by|via|with) (card|credit|debit|visa|mastercard|paypal|cash|thanks))|no payment (is )?(due|required|needed)|nothing to pay',
  '^bezahlt|(bereits|ist) (be|ge)(zahlt|glichen)|wurde~(be|ge)(zahlt|glichen)|dankend erhalten',
  'acquittee?|^(payee?|reglee?)( le| par|$)|(a ete|facture) (payee?|reglee?)',
  '^pagad[oa]|(ha sido|factura|esta|ya) pagad[oa]|^pagat[oa]|(gia|stata|fattura) pagata|^pago em|(foi|fatura) pag[oa]',
  '^betaald|vooruitbetaald|(reeds|is|al) (betaald|voldaan)',
);

/** Makes a statement about payment hypothetical, negative, partial or about an earlier bill. */
export const PAID_EXCEPTION_CUE = compileCue(
  'if|unless|until|once|when|should|not|deposit|part*|previous|last|insurance|insurer|^(have you|already paid\\?)',
  'falls|wenn|sollte*|sofern|bis|nicht|anzahlung|haben sie',
  'si|pas|acompte|caso|se|non|nao|acconto|anterior|precedente|no (ha|esta)',
  'indien|als|mocht|niet|heeft u al|hebt u|zodra|totdat',
);

/** An insurer's statement or a pro forma invoice names an amount without asking for it. */
export const NOT_A_BILL_CUE = compileCue('this is not an? (bill|invoice)|dies ist keine rechnung');

/** Statements that the sender collects the payment. */
export const DIRECT_DEBIT_CUE = compileCue(
  'will( automatically)? be( automatically)? (debited|collected|taken|withdrawn|deducted from your|drafted|charged to your)',
  "we( will|'ll) (collect|debit|take (it|this|the payment|your payment))|(are|you're) enrolled in auto pay|do not pay(?=\\W{0,2}$)",
  '(wird|werden)~(abgebucht|eingezogen)|(buchen|ziehen) wir|wir (buchen|ziehen)',
  '(sera|serez|montant) preleve*|se cargara|sera cargad[oa]|forma de pago:? domicilia*|(sara|verra) addebitat[oa]|sera debitad[oa]',
  'wordt~(afgeschreven|geincasseerd)|(schrijven|incasseren) (we|wij)',
);

/** "If you pay by direct debit, we will collect…" does not say that the reader does. */
export const CONDITION_CUE = compileCue('^(if|when|falls|wenn|sofern|si|indien|als)');
