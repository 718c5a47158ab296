// Words that reveal a menu's structure. Food vocabulary is in lexicon/.

const joinWords = (list) => `(?:${list.trim().split(/,\s+/).join('|')})`;
const WORD_START = String.raw`(?<![\p{Ll}\p{Lu}])`;
const WORD_END = String.raw`(?![\p{Ll}\p{Lu}])`;

const compileWhole = (list) => new RegExp(`^${joinWords(list)}$`, 'iu');
const compilePrefix = (list) => new RegExp(`^${joinWords(list)}${WORD_END}`, 'iu');
const compileSearch = (list) => new RegExp(`${WORD_START}${joinWords(list)}${WORD_END}`, 'iu');

const CONNECTORS = `with, w/, w\\., and, or, of, in, on, over, mit, und, oder, auf, an, vom, avec, et,
  ou, de, du, des, au, aux, à, sur, con, y, en, del, sobre, e, di, al, alla, ai, alle, su, com, em,
  do, da, ao, met, van, op, ve, ile, με, και, dan, dengan, với, và`;

export const CONNECTOR = compileWhole(`${CONNECTORS}, the, a, la, le, los, las, for, to, n`);
export const LEADING_CONNECTOR = compilePrefix(CONNECTORS);
export const DESCRIPTION_OPENING =
  compilePrefix(`(?:all (?:\\p{L}+ ){0,3})?(?:served|come), serves, topped, choose, your choice, comes,
  includes?, contains?, made, ask, dazu, serviert, servie?s?, servid[oa]s?, acompa\\p{L}+,
  accompagn\\p{L}+, servit[oaie], geserveerd, disajikan, 含, 附, 内含`);
export const TRAILING_CONNECTOR = new RegExp(`(?:[,&+、，]| ${joinWords(CONNECTORS)})$`, 'iu');

/** Opens a surcharge, whose price is not the price of a dish. */
export const ADD_ON =
  compileSearch(`add, add-ons?, additional, substitute, ^\\W?sub(?= \\p{L}), upgrade, supplement,
  suppl[eé]ment\\p{L}*, suplemento, aufpreis, aggiunta, adicional, toeslag, tambah, thêm, 另加, [大中][碗份杯]加, 加收,
  升级, 升級, 추가`);

const SIZES = `s, m, l, xl, sm, sml, md, med, lg, lge, reg, small, medium, large, regular, mini, half,
  full, whole, single, double, cup, bowl, glass, bottle, pint, pt, quart, qt, cone, pitcher, carafe, slice, hot, iced?,
  cold, lrg, each, per person, klein, mittel, gro(?:ß|ss), glas, flasche, petite?, moyenne?, grande?, verre, bouteille,
  peque[nñ][oa], median[oa], m[eé]di[oa], tapa, ración, copa, botella, piccol[oa], calice, bottiglia,
  dose, meia dose, groot, fles, küçük, orta, büyük, kecil, besar, panas, sejuk, nhỏ, vừa, lớn,
  μικρ[όή], μεγάλ[οη], [大中小半][份碗杯盘盤锅鍋盛]?, 並盛?, [대중소], เล็ก, กลาง, ใหญ่, ธรรมดา, พิเศษ, ร้อน,
  เย็น, ปั่น`;

export const SIZE_LABEL = new RegExp(`^${joinWords(SIZES)}(?: ${joinWords(SIZES)}){0,3}$`, 'iu');
export const TRAILING_SIZE_LABEL = new RegExp(
  `[(（]?(?<!\\d)${WORD_START}${joinWords(SIZES)}[ .:)）]{0,3}$`,
  'iu',
);

const PROTEINS = `chicken, beef, pork, lamb, goat, duck, shrimps?, prawns?, fish, salmon, seafood, steak,
  tofu, paneer, veg, veggies?, vegetables?`;

/** Labels one of several prices of a dish: "Chicken 12 / Beef 14". */
export const PROTEIN_LABEL = compileWhole(
  `${joinWords(PROTEINS)}(?: (?:or )?${joinWords(PROTEINS)})*`,
);

/** Words at the end of a name that belong to its price or are nutrition facts. */
export const NAME_SUFFIX = new RegExp(
  `(?: ${joinWords(`from, only, just, (?:\\d{1,2} )?for, ab, vanaf, desde, à partir de, \\d{2,4} ?k?cals?, cal\\.? \\d{2,4}`)}|税込|税抜|每[斤份位个只])[ .:]*$`,
  'iu',
);

export const DAY_PREFIX = compilePrefix(
  '(?:mon|tues|wednes|thurs|fri|satur|sun)days?(?: special)? ?[:–-](?= )',
);

/** Printed in place of a price. */
export const MARKET_PRICE =
  compileSearch(`market price, mkt\\.? price, mkt, m\\.?p\\.?, seasonal price,
  tagespreis, prix du jour, selon arrivage, seg[uú]n mercado, s/m, s\\.q\\.?, sob consulta, dagprijs,
  lütfen sorunuz, thời giá, [时時][价價価], (?:价格)?面议, 시가, ตามน้ำหนัก`);

export const MENU_TITLE = compileSearch(`men[uúüù]s?, speisekarte, getränkekarte, carte, carta,
  card[aá]pio, ementa, menukaart, μενο[υύ], κατ[αά]λογος, thực đơn, price list, 菜[单單谱譜], 食[谱譜],
  [价價][目格][表单單], メニュー, お?品書き?, 献立, 메뉴판?, 차림표, เมนู, รายการอาหาร`);

/** Introduces a list of dishes to choose from. */
export const CHOICE_HEADING =
  compilePrefix(`(?:your )?choice of .{0,12}following, choose (?:one|two|any|from):?$,
  (?:first|second|third|fourth|fifth) course`);

/** The price of a set menu is not the price of each of its dishes. */
export const SET_MENU =
  compileSearch(`men[uúüù], set, courses?, prix fixe, formule, buffet, banquet, package,
  套餐, 桌, 宴, コース, 세트`);

export const VENUE =
  compileSearch(`restaurante?, ristorante, restoran, trattoria, osteria, pizzeria,
  taverna?, taberna, tasca, bistrot?, brasserie, caf[eé], diner, bakery, brewery, gasthaus, gasthof,
  lokantas[ıi], ταβ[εέ]ρνα, warung, kedai, quán, nhà hàng, 餐[厅廳馆館], [饭飯]店, [面麵菜][馆館], 小吃店,
  酒[家楼樓], 食堂, 식당, ร้าน`);

const NOTICE_WORDS = `please, consuming, consumption, undercooked, illness, gratuity, service charge,
  tax(?:es)?, vat, gst, prices?, allerg\\p{L}+, tel, phone, fax, wi-?fi, follow us, order now,
  order online, call us, delivery, reservations?, thank you, welcome, opening hours, open daily,
  closed, facebook, instagram, whatsapp, copyright, bitte, preise, mwst, öffnungszeiten, ruhetag,
  telefon[eo]?, tél, prix, service compris, ouvert, fermé, iva, precios, teléfono, horario, prezzi,
  coperto, servizio, preços, btw, prijzen, lütfen, kdv, τιμές, τηλ, φπα, harga, pajak, địa chỉ,
  hotline, [电電][话話], 地址, [订訂][餐购購], [热熱专專][线線], [欢歡]迎, [营營営][业業], 仅供参考, 僅供參考, 提示,
  [扫掃][码碼], 微信, 密[码碼], 桌[号號], 服[务務][员員费費], [单單]位, 定休日, 税込, 税抜, 영업, 전화, 원산지, โทร`;

/** Contact details, opening hours and small print. */
export const NOTICE_PATTERNS = [
  compileSearch(NOTICE_WORDS),
  /www\.|https?:|\w@\w|(?:^| )@\w|\w\.(?:com|net|org)\b|©/i,
  /\d{3}[-. )]{1,2}\d{3,4}[-. ]\d{4}|\d{7}|\+\d{1,3} \d{2}/,
  /\d ?[ap]\.?m\b|\d[:h]\d\d ?[-–~]|\d uhr\b/i,
  /^\d{1,5} .{2,30} (?:st|street|ave|avenue|rd|road|blvd|drive|lane|highway)\b/i,
  /^(?:rua|avenida|calle|via|piazza|jalan|jl\.|\d{1,4},? (?:rue|avenue|boulevard)) |(?:stra(?:ße|sse|at)|str\.) \d/i,
  /, ?[A-Z]{2},? \d{5}\b/,
];

/** Opening hours such as "12.00 - 21.30", which also parse as two prices. */
export const TIME_RANGE =
  /(?<![\d\p{Sc}])[012]?\d[.:][03]0 ?(?:[-–]|to|bis|tot) ?[012]\d[.:][03]0(?! ?\p{Sc})/u;

export const ALLERGEN_LABEL = /^\(?(?:all?[eé]r[gj][eéèê]n\p{L}*|αλλεργιογόνα) ?:/iu;

export const DIET_CODE = compileWhole('v, ve, vg, vgn, veg, gf, gfo, df, nf, vegan, vegetarian');
