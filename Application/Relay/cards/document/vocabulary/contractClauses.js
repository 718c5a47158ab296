import { compileCue } from '../text/cues.js';

const PROHIBITION = '(shall not|will not|may not|must not|neither|agrees? not to)';

// Keyed by summary, most important first.
const CUE_SOURCES = {
  'The agreement can be ended early': [
    '(may|right to) (terminate|cancel)~(at any time|for any reason|without cause|for convenience|immediately)',
  ],
  'One party has exclusive rights': [
    '(?<!non-? )exclusive(,?\\s[a-z-]+){0,2}? (provider|supplier|distributor*|reseller|agent|dealer|sponsor|rights?|licen[cs]e|basis)(?! agreement)',
    'exclusively (from|to|through)',
  ],
  'Competing is restricted': [
    `${PROHIBITION}.{1,160}?\\b(compet*)|${PROHIBITION}~directly or indirectly|non-?compet*`,
    'wettbewerbsverbot|non-concurrence|concurrentiebeding',
  ],
  'Approaching staff or customers is restricted': [`${PROHIBITION}~(solicit|hire)|non-?solicit*`],
  'One party gets the first chance at a deal': [
    'right of first (refusal|offer|negotiation)|vorkaufsrecht',
  ],
  'There is an option to renew': [
    '(option|right) to (renew|extend)|may be (renewed|extended)|may (renew|extend) (this|the)',
  ],
  'A share of revenue is payable': [
    '(royalt*|commissions?)~(percent|%)|(percent|%)~of~(net|gross) (sales|revenues?|profits?|receipts)',
  ],
  'A fixed penalty applies': ['liquidated damages|vertragsstrafe|clause penale|boetebeding'],
  'Staying past the end has conditions': ['hold(s|ing)? over|holdover'],
  'The tenant pays for some services': [
    '(tenant|lessee|resident)~(responsible for|pay)~(utilities|electric*)',
    'mieter*~(betriebs|neben)kosten',
  ],
  'Rules apply to pets': ['pets?|animals?|tierhaltung|haustier*|animaux|mascotas|huisdier*'],
  'Insurance is required': [
    '(shall|must|will|required to|agrees to)~(maintain|obtain|carry|procure)~insurance',
  ],
  'Transferring or subletting is restricted': [
    '(not|neither|no)~(assign(ed|able)?|sublet*|sublease)',
    'untervermiet*|sous-lou*|subarr*|subloca*|onderverhu*',
  ],
  'Liability is limited': [
    '(not|no event|neither)~be liable|liability~(limited to|exceed)',
    'haftung~(beschrankt|ausgeschlossen)',
  ],
  'One party must cover the other’s losses': ['indemnify|hold~harmless'],
  'A change of owner affects the agreement': ['change (of|in) control'],
  'Disputes go to an arbitrator, not a court': ['(binding|by|to) arbitration|schiedsgericht*'],
  'A breach can lead to a court order': ['injuncti*'],
  'Information must stay confidential': [
    `(keep|kept|hold|held|treat*|maintain)~(confidence|confidential*)|${PROHIBITION}~disclose`,
    'vertraulich|geheimhaltung',
  ],
  'Rights to the work pass to one party': [
    'works? (made )?for hire|hereby assigns?|(inventions?|work product|deliverables)~(property of|belong|owned by)',
  ],
  'The warranty is limited': ['warrant*~(period of|months|days)|disclaims?~warrant*'],
  'Records can be audited': ['(may|right to)~(audit|(inspect|examine)~(books|records))'],
  'The landlord can enter': ['(landlord|lessor|owner)~(may|right to) enter'],
  'The tenant has repair duties': [
    '(tenant|lessee|resident)~(responsible for|shall|must)~repairs?|schonheitsreparatur*|kleinreparatur*',
  ],
  'Alterations need consent': ['(not|no)~alterations?'],
  'Smoking is restricted': ['no smoking|smoking~(prohibited|not (allowed|permitted))'],
};

const BOILERPLATE_CUE_SOURCES = {
  'The courts for disputes are fixed': [
    '(consent*|submit*|exclusive)~jurisdiction|gerichtsstand|tribunal competent|foro competente',
  ],
  'Changes must be in writing': [
    '(amend*|modif*).{1,180}?(in writing|written (agreement|instrument))|schriftform',
  ],
  'Heirs and successors are bound too': ['binding~(heirs|successors)'],
  'A restriction applies': [`${PROHIBITION}(?! affect| be (deemed|construed)| apply| constitute)`],
};

const createRules = (sourcesBySummary) =>
  Object.entries(sourcesBySummary).map(([summary, sources]) => ({
    summary,
    severity: 'info',
    scope: 'contract',
    cue: compileCue(...sources),
  }));

/** Clauses that only a contract has, in the format of WARNING_CLAUSE_RULES. */
export const CONTRACT_CLAUSE_RULES = createRules(CUE_SOURCES);

/** Clauses that nearly every contract has, displayed only where there is room. */
export const BOILERPLATE_CLAUSE_RULES = createRules(BOILERPLATE_CUE_SOURCES);
