export const NUMBER_WORDS = {
  1: 'one ein eine einem einen einer eines un une uno una um uma een',
  2: 'two zwei zweier deux dos due dois duas twee',
  3: 'three drei trois tres tre drie',
  4: 'four vier quatre cuatro quattro quatro',
  5: 'five funf cinq cinco cinque vijf',
  6: 'six sechs seis sei zes',
  7: 'seven sieben sept siete sette sete zeven',
  8: 'eight acht huit ocho otto oito',
  9: 'nine neun neuf nueve nove negen',
  10: 'ten zehn dix diez dieci dez tien',
  11: 'eleven elf onze undici',
  12: 'twelve zwolf douze doce dodici doze twaalf',
  14: 'fourteen vierzehn quatorze catorce quattordici catorze veertien',
  15: 'fifteen funfzehn quinze quince quindici vijftien',
  18: 'eighteen achtzehn dix-huit dieciocho diciotto dezoito achttien',
  20: 'twenty zwanzig vingt veinte venti vinte twintig',
  21: 'twenty-one einundzwanzig',
  24: 'twenty-four vierundzwanzig vingt-quatre veinticuatro ventiquattro vierentwintig',
  28: 'twenty-eight',
  30: 'thirty dreißig dreissig trente treinta trenta trinta dertig',
  36: 'thirty-six trente-six',
  45: 'forty-five quarante-cinq',
  48: 'forty-eight',
  60: 'sixty sechzig soixante sesenta sessanta sessenta zestig',
  75: 'seventy-five',
  90: 'ninety neunzig quatre-vingt-dix noventa novanta negentig',
  120: 'one-hundred-twenty one-hundred-and-twenty',
  180: 'one-hundred-eighty one-hundred-and-eighty',
};

export const DURATION_UNITS = {
  days: 'days?|tage?n?|jours?|dias?|giorn[oi]|gg|dag(?:en)?',
  weeks: 'weeks?|wochen?|semaines?|semanas?|settiman[ae]|weken',
  months: 'months?|monat(?:en?|s)?|mois|mes(?:es|[ei])?|maand(?:en)?',
  years: 'years?|jahr(?:e[ns]?)?|ans?|annees?|anos?|ann[oi]|jaar|jaren',
};

export const BUSINESS_DAY_WORDS =
  'business|working|werk|arbeits|ouvres|ouvrables|habiles|laborables|lavorativi|uteis';
