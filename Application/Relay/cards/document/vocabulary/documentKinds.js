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
      'notice|summons|*bescheid|mitteilung|kundigung|avis|aviso|notificacion|avviso|notificacao|beschikking',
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
      'agreement|contract|*vertrag|vereinbarung|contrat|contrato|contratto|*overeenkomst',
    ),
  },
  {
    name: 'Credit note',
    cue: compileCue('credit (note|memo)|gutschrift|avoir|nota d[ei] credito|creditnota'),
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
    cue: compileCue('invoice|*rechnung|facture|fac?tura|fattura|factuur'),
  },
  { name: 'Bill', isBill: true, cue: compileCue('bill(?! to)|bolletta') },
  { name: 'Receipt', cue: compileCue('receipt|quittung|recu|recibo|ricevuta|kwitantie') },
  {
    name: 'Statement',
    cue: compileCue(
      'statement|kontoauszug|releve de compte|extracto|estratto conto|extrato|*afschrift',
    ),
  },
  {
    name: 'Insurance policy',
    isContract: true,
    cue: compileCue(
      'insurance policy|policy schedule|versicherungsschein|poliza|polizza|apolice|polis',
    ),
  },
];
