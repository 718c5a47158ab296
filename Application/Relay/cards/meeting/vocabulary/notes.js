// Patterns match folded text: lower case, without diacritics.

const createLabelPattern = (labels) => new RegExp(`^(?:${labels.join('|')})$`, 'u');

export const TASK_LABEL_PATTERN = createLabelPattern([
  "(?:open |new |my |our )?(?:actions?(?: items?| points?| list)?|tasks?|to[ -]?do'?s?(?: list)?)",
  'next(?: steps?| actions?)?|follow[ -]?ups?|ai|homework|doing|in progress|this week|what',
  'aufgaben?|nachste schritte|massnahmen|maßnahmen|zu erledigen|offene punkte|was',
  'a faire|taches?|prochaines etapes|actions a mener|quoi',
  'tareas?|pendientes?|por hacer|proximos pas+os|acciones|accion',
  'da fare|compiti|azioni|prossimi passi|tarefas?|a fazer|acoes|acties?|actiepunten|taken',
  '待[办辦](?:事[项項])?|行[动動][项項]目?|任[务務]|下一步|宿題|タスク|やること|アクション(?:アイテム)?|할 ?일',
]);

export const DECISION_LABEL_PATTERN = createLabelPattern([
  '(?:key )?decisions?(?: made)?|decided|agreed|resolved|resolutions?',
  'beschluss|beschlusse|entscheidung(?:en)?|decision(?:es|i|e)|acuerdos?|decisao|decisoes|besluit(?:en)?',
  '[决決][定议議](?:事[项項])?|[结結][论論]|결정(?: ?사항)?',
]);

export const FINISHED_LABEL_PATTERN = createLabelPattern([
  "done|completed?|finished|shipped|rejected|won't do|yesterday|last week",
  'erledigt|fait|termine|hecho|fatto|feito|klaar|已?完成|完了|완료',
]);

/** Sections whose items nobody has taken on, even when they read as imperatives. */
export const DISCUSSION_LABEL_PATTERN = createLabelPattern([
  'agenda|topics?|ideas?|brainstorm|parking lot|parked|maybe|someday|options?|goals?|objectives?',
  'pros|cons|risks?|questions?|went well|tagesordnung|ideen|ordre du jour|idees|[议議][程題]',
]);

export const OWNER_LABEL_PATTERN = createLabelPattern([
  'who|owner|assignee|assigned to|responsible|lead|name|wer|verantwortlich|qui|responsable|quien',
  'chi|responsabile|quem|responsavel|wie|[负負][责責]人|担当者?|담당자?',
]);

export const FINISHED_STATUS_PATTERN =
  /(?:^|[-–—:(,[] ?)(?:done|completed|cancell?ed|dropped|erledigt|fait|hecho|fatto|feito|已?完成|完了)[)\].!]?$|[✓✔✅]$/u;
