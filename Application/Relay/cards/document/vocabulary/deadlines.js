import { compileCue } from '../text/cues.js';

export const DISCOUNT_CUE = compileCue(
  "(?<!(no|without|ohne|sans|pas d'|sin|senza|sem|zonder) )(discount|reduced|skonto|escompte|minoree?|descuento|reduccion|sconto|desconto|korting)",
);

const PAYMENT_CUE = compileCue(
  '(re)?pay|overpayment|pay(able|ments?)|paid|amount|balance|remit*|rent|net|terms',
  '*zahl(en|ung*|bar)|uberweis*|*betrag|(be|aus)gleich*|netto',
  'pay(er|ez)|paiement|regle(r|z|ment)',
  'vencimi?ento|pag(o|a|ar|ue|are|amento)|abon(ar|e)|ingres(ar|o)|versa(re|mento)',
  'betal*|betaal*|voldoen|over te maken|bedrag',
);

/** What a deadline is for, in matching order. */
export const DEADLINE_RULES = [
  {
    role: 'refund',
    cue: compileCue('(we will|be) refund*|your refund|guthaben|erstatten wir|rembourserons'),
  },
  {
    role: 'withdrawal',
    cue: compileCue(
      'return*~(items?|goods|purchase|refund)|right to (cancel|withdraw|rescind)|cooling-? off',
      'widerruf*|retract*|desist*|ripensamento|livre resolucao|bedenktijd|herroep*',
    ),
  },
  {
    role: 'notice',
    cue: compileCue(
      '(?<!we (will|may) )cancel|give*~notice|notice~given|opt out',
      '*kundig*|resili*|denonc*|preavis|preaviso|cancelar|disdett*|recesso|denunciar|opzeg*|zeg~op',
    ),
  },
  {
    role: 'objection',
    cue: compileCue(
      'dispute|appeal|object|objections?|opposition|contest*|disagree|petition',
      'widerspr*|einspruch|recours|disput*|recurso|alegaciones|ricorso|reclamacao|bezwaar',
    ),
  },
  {
    role: 'due',
    cue: compileCue('pay|(send|submit|receive|make)( us)?( a| the| your)?( full)? payment'),
  },
  {
    role: 'reply',
    cue: compileCue(
      'reply|show cause|respond|response|answer|(?<!will be )return*|submit*|filed?|send|confirm|rsvp|postmarked|(contact|tell|notify) us|hear from you|write to|let us know|apply|register|enrol*',
      'antwort*|zuruck*|ruckmeldung|einreich*|einzureichen|reichen|senden|schicken|mitteilen',
      'repon*|retourn*|renvoy*|transmett*',
      'respond*|respuesta|escrib*|devolv*|devuelv*|aport*|envi[aeo]*|rispo*|restitu*|invia*|resposta',
      'reage*|reactie|terug*|stuur',
    ),
  },
  { role: 'end', cue: compileCue('(offer|quote|quotation|estimate)~valid for') },
  { role: 'due', cue: PAYMENT_CUE },
];
