import { compileCue } from '../text/cues.js';

const NUMBER = '(number|num(mer|ero)?|n[or]|n\\.?[o°]|n(?=\\.)|id|#)';

// Matches "invoice no.", "Rechnungs-Nr." and "n° de facture".
const compileNumberedCue = (nouns, ...otherSources) =>
  compileCue(
    `(${nouns})\\.?-? ${NUMBER}`,
    `${NUMBER}\\.? (de la |d[eiao] )?(${nouns})`,
    ...otherSources,
  );

/** Reference labels in display order. A null label is ignored. */
export const REFERENCE_RULES = [
  {
    label: 'Invoice number',
    cue: compileNumberedCue(
      'invoice|bill|receipt|rechnungs?|beleg|facture|fac?tura|fattura|factuur',
      'invoice|rechnung|facture|fac?tura|fattura|factuur',
    ),
  },
  {
    label: 'Account number',
    cue: compileNumberedCue(
      'account|acct|a/c|konto|compte|cuenta|conto|conta|rekening',
      'account|vertragskonto|compte de facturation',
    ),
  },
  {
    label: 'Policy number',
    cue: compileNumberedCue('policy|*versicherung*|police|poliza|polizza|apolice|polis'),
  },
  {
    label: 'Case number',
    cue: compileNumberedCue(
      'case|docket|claim|file|notice|ticket|citation|dossier|expediente|pratica|processo|zaak',
      'aktenzeichen|geschaftszeichen|kassenzeichen|expediente|protocollo',
    ),
  },
  {
    label: 'Contract number',
    cue: compileNumberedCue('contract|agreement|loan|vertrags?|contrat|contrato|contratto'),
  },
  {
    label: 'Customer number',
    cue: compileNumberedCue(
      'customer|client|member(ship)?|patient|kunden|kd|mitglieds|cliente|klant|debiteur(en)?|relatie',
      '(codice|codigo( de)?|reference|code) cliente?|klant',
    ),
  },
  {
    label: 'Reference',
    cue: compileNumberedCue(
      'ref|reference|referencia|booking|confirmation',
      'ref|reference|referenz|verwendungszweck|unser zeichen|referencia|riferimento|causale|*kenmerk|referentie',
    ),
  },
  {
    label: 'Order number',
    cue: compileNumberedCue(
      'order|p\\.?o|bestell|auftrags|commande|pedido|ordine|encomenda',
      'order',
    ),
  },
  {
    label: null,
    cue: compileNumberedCue(
      'vat|tax|gst|(tele)?phone|tel|fax|company|registration|routing|item|meter|steuer|ust(-?id)?|telefon|artikel|tva( client)?|iva|btw|kvk|exhibit|amendment|suite|box',
    ),
  },
  { label: 'Number', cue: compileCue(`^${NUMBER}`) },
];

export const PHONE_CUE = compileCue(
  'tel|(tele)?phone|call|contact|inquiries|enquiries|customer service|telefo*|hotline|llame*',
);
