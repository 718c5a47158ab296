/** Lower-case markers that are printed before or after an amount, by ISO 4217 code. */
export const CURRENCY_MARKERS = {
  AED: ['aed', 'dhs'],
  AUD: ['aud', 'a$', 'au$'],
  BHD: ['bhd'],
  BRL: ['brl', 'r$', 'reais'],
  CAD: ['cad', 'c$', 'ca$'],
  CHF: ['chf', 'sfr'],
  CNY: ['cny', 'rmb', '人民币'],
  CZK: ['czk', 'kč'],
  DKK: ['dkk'],
  EUR: ['eur', '€', 'euro', 'euros', 'ευρώ'],
  GBP: ['gbp', '£'],
  HKD: ['hkd', 'hk$', '港幣', '港币'],
  HUF: ['huf'],
  IDR: ['idr', 'rp'],
  ILS: ['₪'],
  INR: ['inr', '₹'],
  JOD: ['jod'],
  JPY: ['jpy', '円', 'yen'],
  KRW: ['krw', '₩', '원'],
  KWD: ['kwd'],
  MXN: ['mxn', 'mx$'],
  MYR: ['myr', 'rm'],
  NOK: ['nok'],
  NZD: ['nzd', 'nz$'],
  OMR: ['omr'],
  PHP: ['php', '₱'],
  PLN: ['pln', 'zł'],
  SEK: ['sek'],
  SGD: ['sgd', 's$'],
  THB: ['thb', '฿', 'บาท', 'baht'],
  TND: ['tnd'],
  TRY: ['tl', '₺'],
  TWD: ['twd', 'nt$', 'ntd', 'nt', '新台幣'],
  USD: ['usd', 'us$'],
  VND: ['vnd', 'vnđ', '₫', 'đ', 'đồng'],
  ZAR: ['zar'],
};

/** Markers that several currencies share, with the currencies that each can denote. */
export const AMBIGUOUS_MARKERS = {
  $: ['AUD', 'BRL', 'CAD', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD', 'USD'],
  '¥': ['CNY', 'JPY'],
  元: ['CNY', 'HKD', 'TWD'],
  kr: ['DKK', 'NOK', 'SEK'],
  rs: ['INR'],
};

/** Addresses, telephone prefixes and domains that identify a page's currency. */
export const CURRENCY_EVIDENCE = {
  AUD: /\.com\.au\b|\+61\b|\b(?:NSW|VIC|QLD|TAS) \d{4}\b/,
  CAD: /\b[A-Z]\d[A-Z] \d[A-Z]\d\b|\w\.ca\b/,
  DKK: /\w\.dk\b|\+45\b/,
  HKD: /\w\.hk\b|\+852\b|九龍/,
  INR: /\+91\b/,
  MXN: /\w\.mx\b|\+52\b/,
  NOK: /\w\.no\b|\+47\b/,
  NZD: /\.co\.nz\b|\+64\b/,
  SEK: /\w\.se\b|\+46\b/,
  SGD: /\w\.sg\b|\+65\b|Singapore \d{6}/,
  TWD: /\w\.tw\b|\+886\b|(?:[台臺][北中南]|新[北竹]|高雄|桃園|基隆|嘉義)[市縣]/,
  USD: /, ?[A-Z]{2},? \d{5}\b/,
};

export const THREE_DECIMAL_CURRENCIES = ['BHD', 'JOD', 'KWD', 'OMR', 'TND'];

/** Menus in these currencies commonly omit the last three zeros: 4.5 is 4,500 won. */
export const THOUSANDS_CURRENCIES = ['IDR', 'KRW', 'VND'];
export const THOUSANDS_LANGUAGES = ['ko', 'vi'];

/** Powers of ten of the suffixes that abbreviate an amount. */
export const SUFFIX_EXPONENTS = { k: 3, rb: 3, ribu: 3, nghìn: 3, ngàn: 3, 천: 3, 만: 4 };

/** Currencies in which a typical dish costs less than 100. */
export const HIGH_VALUE_CURRENCIES = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'SGD', 'USD'];
