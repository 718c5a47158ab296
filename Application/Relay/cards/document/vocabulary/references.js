import { compileCue } from '../text/cues.js';

const NUMBER = '(number|num(mer|ero)?|n[or]|n\\.?[o°]|n(?=\\.)|id|ref(erence)?|#)';

// Matches "invoice no.", "Rechnungs-Nr." and "n° de facture".
const createRule = (label, nouns, ...otherSources) => ({
  label,
  cue: compileCue(
    `(${nouns})\\.?-? ${NUMBER}`,
    `${NUMBER}\\.? (de la |del |d[eiaou'] )?(${nouns})`,
    ...otherSources,
  ),
});

/** Reference labels in display order. A null label is not displayed. */
export const REFERENCE_RULES = [
  createRule(
    'Invoice number',
    'invoice|bill|receipt|folio|credit note|rechnungs?|beleg|gutschrifts?|facture|avoir|fac?tura|fattura|bolletta|documento|factuur',
    'invoice|*rechnung(( \\(\\d{3}\\))? nr)?|facture|avoir|fac?tura|fattura|factuur',
  ),
  createRule(
    'Account number',
    'account|acct|a/c|relationship|konto|compte|cuenta|conto|conta|rekening',
    'account|vertragskonto|compte de facturation',
  ),
  createRule(
    'Policy number',
    'policy|*versicherung*|police|poliza|polizza|apolice|polis',
    'policy',
  ),
  createRule('Claim number', 'claim|schadens?|sinistre|siniestro|sinistro|schade'),
  createRule(
    'Case number',
    'case|docket|action|file|ticket|citation|pcn|dossier|expediente|pratica|prot|processo|zaak',
    'case|aktenzeichen|geschaftszeichen|kassenzeichen|expediente|protocollo',
  ),
  createRule('Notice number', 'notice|letter|avis|aanslag|beschikkings', 'notice|aviso'),
  createRule(
    'Contract number',
    'contract|agreement|loan|vertrags?|contrat|contrato|contratto',
    'referencia del contrato',
  ),
  createRule(
    'Customer number',
    'customer|client|consumer|member(ship)?|subscriber|patient|guarantor|student|kunden|kd|mitglieds|beitrags|cliente|allocataire|abonne|adherent|klant|debiteur(en)?|relatie',
    '(codice|codigo( de)?|code) cliente?|klant',
  ),
  createRule(
    'Payment reference',
    'payment',
    'communication( for your payment)?|verwendungszweck|causale|betalingskenmerk',
  ),
  createRule(
    'Reference',
    'ref|reference|referencia|booking|confirmation|reservation|application|quote|estimate|angebots|devis|buchungs|vorgangs',
    'ref|reference|referenz|(unser|mein) zeichen|referencia|riferimento|*kenmerk|referentie',
  ),
  createRule(
    'Order number',
    'order|p\\.?o|bestell?|auftrags|commande|pedido|ordine|encomenda',
    'order',
  ),
  createRule(
    null,
    'vat|tax|gst|(tele)?phone|tel|fax|company|registration|routing|item|meter|room|page|wales|steuer|ust(-?id)?|telefon|artikel|tva( client)?|iva|btw|kvk|exhibit|apartment|patent|amendment|suite|box',
  ),
  { label: 'Number', cue: compileCue(`^${NUMBER}`) },
];

/** Precedes the account that a direct debit is taken from. */
export const OWN_ACCOUNT_CUE = compileCue(
  'from your( bank)? account|ihrem? konto|votre compte|su cuenta|suo conto|sua conta|uw rekening',
);

export const PHONE_CUE = compileCue(
  'tel|(tele)?phone|call|contact|inquiries|enquiries|questions|customer service',
  'telefo*|hotline|kundenservice|service client|llame*',
);

/** Printed fields that repeat the title or that no reader looks up. */
export const IGNORED_FIELD_CUE = compileCue(
  'iban|bic|swift|fax|telefax|web(site)?|internet|attention|attn|page|note|example|by|title|its|signature|cc|source|whereas|registered office|thank*',
  '^(name|street|city|straße|ort|plz)$|re|subject|betreff|betreft|objet|asunto|oggetto|assunto|onderwerp|seite|pagina',
);

/** Labels of table rows that are worth displaying although no colon marks them as fields. */
export const ROW_FIELD_CUE = compileCue(
  '^((service |property |supply )?address|property|premises|vehicle|registration|plan|tariff|interest rate|apr|named insured|tax (year|period)|payment method|patient|insured|term)$',
  '^(steuernummer|tarif|kennzeichen|zahlungsart|matricula|targa|kenteken)$',
);
