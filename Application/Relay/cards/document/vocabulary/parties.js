import { capitalize } from 'es-toolkit';
import { compileCue } from '../text/cues.js';

export const ORGANIZATION_CUE = compileCue(
  'bank|group|company|council|court|department|office of|agency|authority|administration|commission|district|(city|county|state|borough|town) of',
  'university|college|school|hospital|health|medical|mortgage|management|clinic|hotel|insurance|mutual|utilities|energy|water|telecom|services?|association|revenue',
  '*versicherung*|stadtwerke|*amt|*kasse|*gericht|*verwaltung|stadt|bundes*',
  'banque|mutuelle|assurances?|mairie|caisse|tribunal|direction|prefecture',
  'banco|seguros|ayuntamiento|agencia|ministerio|departamento|impuestos|juzgado|banca|comune|agenzia|camara|autoridade',
  'gemeente|belastingdienst|*verzekering*|rechtbank|waterschap',
);

/** Labels of the recipient's name. */
export const RECIPIENT_CUE = compileCue(
  '(bill(ed)?|ship(ped)?|sold|invoiced?|service|deliver|issued) to|^to(?=\\W{0,2}$|:)|(billing|shipping|delivery) address|attn|attention',
  '^(customer|client|buyer|guest|patient|insured)(?! service| support| care)|prepared for',
  '(rechnungs|leistungs|waren)empfanger|^empfanger|*anschrift|(rechnungs|liefer)adresse|kaufer',
  'adresse de|factur(e|er|ar) a|destinat*|^cliente|^para(?=:)|pagador|spett|cessionario|(factuur|aflever)adres|t\\.a\\.v',
);

/** Printed below the name of a company that receives a letter. */
export const ADDRESSEE_DEPARTMENT_CUE = compileCue(
  "^(attn|attention|fao|accounts payable|z\\. ?hd?|buchhaltung|(service )?comptabilite|a l'attention|t\\.a\\.v)",
);

/** Labels of the sender's name. */
export const SENDER_CUE = compileCue(
  'payable to|remit to|sold by|issued by|^from|provider|supplier|seller|vendor|registered (in|office)',
  "verkaufer|lieferant|absender|rechnungssteller|emetteur|a l'ordre de|au capital|a nombre de|emisor|fornitore|beneficiari[oa]|t\\.n\\.v",
);

/** Capitalized lines at the top of a page that are not names. */
export const GENERIC_HEADING_CUE = compileCue(
  'summary|overview|information*|details?|description|original|copy|duplicate|sample|specimen|page|important|confidential|questions|dear|hello|exhibit|(from|to|for|date|period|address)$',
  'ubersicht|seite|kopie|resumen|datos',
);

/** Each word that introduces the parties, with the word that separates them in its languages. */
export const PARTY_CONJUNCTIONS = {
  between: 'and',
  among: 'and',
  zwischen: 'und',
  entre: 'et|y|e',
  tra: 'e',
  tussen: 'en',
  'de una parte': 'de otra(?: parte)?',
};

/** The opening sentence of a contract. */
export const PREAMBLE_CUE = compileCue(
  'by and (between|among)|(made|entered into)~between',
  '^this~(agreement|contract|lease|amendment)~(made|dated|entered|executed)',
);

const TRANSLATED_ROLES = {
  Landlord: 'landlord|lessor|vermieter*|bailleur|arrendador*|locatore|senhorio|locador|verhuurder',
  Tenant:
    'tenants?|renter|lessee|residents?(?! of)|mieter*|locataire|arrendatari[oa]|conduttore|inquilin[oa]|locatari[oa]|huurder',
  Employer: 'employer|arbeitgeber*|employeur|empleador|werkgever',
  Employee: 'employee|executive(?! offices?)|arbeitnehmer*|salariee?|trabajadora?|werknemer',
  Seller: 'seller|vendor|verkaufer*|vendeur|vendedora?|venditore|verkoper',
  Buyer: 'buyer|purchaser|kaufer*|acheteur|compradora?|acquirente|koper',
  Provider: 'provider|auftragnehmer*|prestataire|proveedor|fornitore|opdrachtnemer',
  Customer: 'customer|cliente?|kunde|auftraggeber*|opdrachtgever',
  Creditor: 'creditor|glaubiger*|creancier|acreedor|creditore|credor|schuldeiser',
};

const ENGLISH_ROLES = [
  'supplier contractor organizer consultant distributor manufacturer reseller licensor licensee franchisor',
  'franchisee sponsor agent developer owner lender borrower carrier shipper adviser member',
].flatMap((line) => line.split(' '));

export const PARTY_ROLE_RULES = [
  ...Object.entries(TRANSLATED_ROLES),
  ...ENGLISH_ROLES.map((role) => [capitalize(role), role]),
].map(([label, source]) => ({ label, cue: compileCue(source) }));
