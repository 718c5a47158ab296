/**
 * Without a tagger, a clause is a task when it has both a `cue` of commitment or request and the
 * stem of an errand `verb`, and no `exclusion` (negation, supposition, completion). `preamble` is
 * removed from its start. Patterns match folded text: lower case, without diacritics.
 */
export const TASK_PATTERNS_BY_LANGUAGE = {
  de: {
    cue: /\b(ich|wir (mussen|sollten|werden)|wird|werden|soll|muss|bitte|kannst du|konnen sie|konnt ihr|ubernimmt|kummert)\b/,
    verb: /\b(ver|zu|uber|nach|ab|an|vor|ein)?(schick|send|schreib|pruf|klar|erstell|bereit|ruf|buch|bestell|organisier|aktualisier|kummer|kummr|meld|frag|reich|stimm|informier|kontaktier|lad|besorg|nehm|liefer|erledig)(e|en|n)\b|\b(kummert|ubernimmt)\b/,
    exclusion:
      /\b(nicht|kein\w*|schon|bereits|vielleicht|falls|hatte|habe|haben|frage mich|eine frage|die frage)\b/,
    preamble: /^((also|ja|gut|okay|und|dann),? )+(?=ich|wir|bitte)/,
  },
  fr: {
    cue: /\b(je vais|on va|nous allons|va|il faut|il faudra|dois|doit|devons|peux-tu|tu peux|pouvez-vous|merci de|je m'|je me|je (te|vous)|\w+(rai|rons|era))\b/,
    verb: /\b(envo[iy]|enverr|redig|ecri[rv]|prepar|verifi|appel|contact|reserv|command|organis|mettr\w* a jour|relanc|transmet|occupe|charge|planifi|partag|reli[rs]|corrig|confirm|finalis)/,
    exclusion: /\b(pas|jamais|deja|peut-etre|si|j'ai|avons)\b/,
    preamble:
      /^((alors|donc|bon|oui|et|ok),? )*((je vais|on va|nous allons|il faut|il faudra|je dois|peux-tu|pouvez-vous|merci de) (?!qu))?/,
  },
  es: {
    cue: /\b(voy a|vamos a|va a|hay que|tengo que|tenemos que|tienes? que|puedes|podrias|por favor|me encargo|se encarga|\w{3,}(are|aremos|ire))\b/,
    verb: /\b(envi|mand|redact|escrib|prepar|revis|comprob|llam|contact|reserv|ped|organiz|actualiz|encarg|program|compart|corr[ei]g|confirm|termin|compr[ao])/,
    exclusion: /\b(no|nunca|ya|quizas?|tal vez)\b/,
    preamble:
      /^((bueno|vale|entonces|pues|y|yo),? )*((voy a|vamos a|hay que|tengo que|tenemos que|puedes|por favor,?) )?/,
  },
  it: {
    cue: /\b(devo|dobbiamo|deve|devi|bisogna|puoi|potresti|per favore|mi occupo|si occupa|\w{3,}(ero|eremo|era))\b/,
    verb: /\b(invi|mand|scriv|prepar|verific|controll|chiam|contatt|prenot|ordin|organizz|aggiorn|occup|condivid|corregg|conferm)/,
    exclusion: /\b(non|mai|gia|forse|se)\b/,
    preamble: /^((allora|quindi|bene|e|io),? )*((devo|dobbiamo|bisogna|puoi|per favore,?) )?/,
  },
  pt: {
    cue: /\b(vou|vamos|vai|preciso|precisamos|precisa|te(nho|mos|m) (que|de)|podes?|por favor|fica de)\b/,
    verb: /\b(envi|mand|escrev|prepar|verific|revis|rever|lig[au]|contac?t|reserv|encomend|organiz|atualiz|marc|agend|partilh|compartilh|corrig|confirm)/,
    exclusion: /\b(nao|nunca|ja|talvez)\b/,
    preamble:
      /^((entao|bom|e|eu),? )*((vou|vamos|preciso(?: de)?|precisamos(?: de)?|temos (que|de)|por favor,?) )?/,
  },
  nl: {
    cue: /\b(ik|we moeten|moet|zal|gaat|kun je|kan je|wil je|graag)\b/,
    verb: /\b(op|door|voor|na|uit|bij)?(stuur|sturen|mail|mailen|schrijf|schrijven|bereiden|controleer|controleren|bel|bellen|boek|boeken|bestel|bestellen|regel|regelen|plannen|zoeken|vragen)\b/,
    exclusion: /\b(niet|geen|al|misschien|als|heb)\b/,
    preamble: /^((dus|ja|goed|en|oke),? )+/,
  },
  zh: {
    cue: /(?<![申邀])[请請](?![问問教])|麻[烦煩]|[负負][责責]|[记記]得|[务務]必|我[们們]?(?:[会會来來]|再|需要)|[会會][后後]|回去|下次|下[周週]|明天|[之以]前|[尽盡儘]快|再[来來]就是|一[个個]就是/,
    verb: /提供|提交|整理|[确確][认認]|[准準][备備]|安排|[联聯][系絡繫]|通知|[发發][给給送]|寄|[写寫拟擬]|修改|更新|[检檢]查|[审審]核|[评評]估|[汇彙回][报報覆复]|完成|[预預][订訂约約]|[开開][会會]|[带帶]回?[来來]|跟[进進]|[处處]理|[测測][试試]|研[议議]|[盘盤][点點]/,
    exclusion: /不用|不要|不[会會]|[没沒]有|已[经經]|可能|假[设設]|[吗嗎呢]$|是不是/,
    preamble: /^(?:那[么麼]?|好的?|然[后後]|所以|另外|再[来來]|第?[一二三][个個]|就是)+/,
  },
  ja: {
    cue: /(ます|ください|下さい|お願い\S{0,6}|ましょう|必要があ\S{0,4}|もらえますか)ね?$/,
    verb: /送[りっ付信]|確認|作成|準備|連絡|共有|提出|予約|手配|更新|修正|調[べ整査]|まとめ|検討|報告|対応|発注|依頼/,
    exclusion: /ません|ました|かもしれ|もし|ています|思います/,
    preamble: /^(?:では|じゃあ|それでは|はい|えーと|あと)、?/,
  },
  ko: {
    cue: /겠습니다|게요|주세요|주시겠|해야|부탁/,
    verb: /보내|확인|작성|준비|연락|공유|제출|예약|수정|정리|검토|보고|전달/,
    exclusion: /않|이미|만약|아마/,
    preamble: /^(?:그럼|네|그리고),? /,
  },
};
