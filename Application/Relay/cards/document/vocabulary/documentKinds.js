import { compileCue } from '../text/cues.js';

/** In matching order. */
export const DOCUMENT_KINDS = [
  {
    name: 'Payment reminder',
    isBill: true,
    cue: compileCue(
      '(payment )?reminder|mahnung|zahlungserinnerung|relance|mise en demeure|sollecito|aanmaning|*herinnering',
    ),
  },
  {
    name: 'Notice',
    cue: compileCue(
      'notice|summons|subpoena|order to show cause|scheduling order|*bescheid|mitteilung|kundigung|avis|aviso|notificacion|avviso|notificacao|beschikking',
    ),
  },
  {
    name: 'Lease',
    isContract: true,
    cue: compileCue(
      'lease|tenancy|rental agreement|*mietvertrag|bail|arrendami?ento|locazione|huurovereenkomst',
    ),
  },
  {
    name: 'Contract',
    isContract: true,
    cue: compileCue(
      '*(?<!dis)agreement|contract|*vertrag|vereinbarung|contrat|contrato|contratto|*overeenkomst',
    ),
  },
  {
    name: 'Credit note',
    cue: compileCue('credit (note|memo)|gutschrift|avoir(?! [a-z])|nota d[ei] credito|creditnota'),
  },
  {
    name: 'Quote',
    cue: compileCue(
      'quote|quotation|estimate|angebot|devis|presupuesto|preventivo|orcamento|offerte',
    ),
  },
  {
    name: 'Invoice',
    isBill: true,
    cue: compileCue('invoice|^liquidation|^nota$|*rechnung|facture|fac?tura|fattura|factuur'),
  },
  {
    name: 'Bill',
    isBill: true,
    cue: compileCue('(?<!not a )bill(?! to)|folio|bolletta|boleto|recibo do pagador|aanslag'),
  },
  {
    name: 'Receipt',
    cue: compileCue('(?<!(upon|on|of) )receipt(?! of)|quittung|recu|recibo|ricevuta|kwitantie'),
  },
  {
    name: 'Statement',
    cue: compileCue(
      'statement|explanation of benefits|kontoauszug|releve de compte|extracto|estratto conto|extrato|*afschrift',
    ),
  },
  {
    name: 'Insurance policy',
    cue: compileCue(
      'insurance policy|policy (schedule|declarations)|versicherungsschein|poliza|polizza|apolice|polis',
    ),
  },
];

export const SALUTATION_PATTERN =
  /^(?:dear|sehr geehrte|guten tag|madame,|monsieur,|estimad|gentile|egregio|exm[oa]|prezad|geachte|beste )/im;

export const SUBJECT_PREFIX_PATTERN =
  /^(?:re|subject|betreff|betreft|objet|asunto|oggetto|assunto|onderwerp) ?: ?/i;

/** How a contract refers to itself. */
export const SELF_REFERENCE_CUE = compileCue(
  'this(\\s[a-z]+){0,3}? (agreement|lease|contract)|diese[sr] (miet)?vertrag*|presente? (contrat|contrato|contratto|bail)|deze (huur)?overeenkomst',
);
