// A released migration is never edited; a schema change is a new numbered file.

const ITEM_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  captureId TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  isEdited INTEGER NOT NULL,
  originalIdentity TEXT NOT NULL,
  source TEXT`;

const REMINDER_COLUMNS = 'reminderId TEXT, reminderAt TEXT, reminderBasis TEXT';

const SEARCH_INDEX = `fts5 (
  foldedText, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1'
)`;

export default `
-- sortKey increases with createdAt, so a search index yields its matches newest first.
CREATE TABLE trips (
  sortKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  destination TEXT,
  startDate TEXT,
  endDate TEXT,
  createdAt TEXT NOT NULL
);

CREATE TABLE captures (
  sortKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  isTitleEdited INTEGER NOT NULL DEFAULT 0,
  createdAt TEXT NOT NULL,
  capturedOn TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'pending',
  isDraft INTEGER NOT NULL DEFAULT 0,
  isPaused INTEGER NOT NULL DEFAULT 0,
  errorMessage TEXT,
  jobError TEXT,
  inputKind TEXT NOT NULL,
  imagePaths TEXT NOT NULL DEFAULT '[]',
  audioPath TEXT,
  audioDurationSec INTEGER,
  pdfPath TEXT,
  tripId TEXT REFERENCES trips (id) ON DELETE SET NULL,
  language TEXT,
  sourceLanguage TEXT,
  menuLanguage TEXT,
  droppedItemCount INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX capturesByDraftState ON captures (isDraft);
CREATE INDEX capturesByType ON captures (type, isDraft);
CREATE INDEX capturesByTrip ON captures (tripId) WHERE tripId IS NOT NULL;
CREATE INDEX queuedCaptures ON captures (createdAt)
  WHERE status IN ('pending', 'processing') AND NOT isPaused AND NOT isDraft;

-- Long text is kept apart so that list queries read narrow rows.
CREATE TABLE sourceTexts (
  captureId TEXT PRIMARY KEY NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  segments TEXT
);

CREATE TABLE results (
  captureId TEXT PRIMARY KEY NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  resultJson TEXT NOT NULL
);

CREATE TABLE dishes (${ITEM_COLUMNS},
  rank INTEGER,
  originalName TEXT NOT NULL,
  translatedName TEXT NOT NULL,
  description TEXT,
  price TEXT,
  currency TEXT,
  allergens TEXT NOT NULL,
  printedAllergens TEXT NOT NULL,
  dietConflicts TEXT NOT NULL,
  phrase TEXT NOT NULL,
  phraseTranslit TEXT,
  reason TEXT,
  lowConfidence INTEGER NOT NULL,
  savedToTrip INTEGER NOT NULL,
  savedAt TEXT
);
CREATE INDEX dishesByCapture ON dishes (captureId, savedToTrip);

CREATE TABLE actionItems (${ITEM_COLUMNS},
  text TEXT NOT NULL,
  owner TEXT,
  dueDate TEXT,
  computedFrom TEXT,
  done INTEGER NOT NULL,
  ${REMINDER_COLUMNS}
);
CREATE INDEX actionItemsByCapture ON actionItems (captureId);
CREATE INDEX actionItemsByReminder ON actionItems (reminderAt) WHERE reminderAt IS NOT NULL;
CREATE INDEX openActionItems
  ON actionItems (dueDate IS NULL, dueDate, createdAt DESC, position) WHERE NOT done;

CREATE TABLE emailDrafts (
  captureId TEXT PRIMARY KEY NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE flashcards (${ITEM_COLUMNS},
  front TEXT NOT NULL,
  back TEXT NOT NULL,
  easeHundredths INTEGER NOT NULL,
  intervalDays INTEGER NOT NULL,
  dueAt TEXT NOT NULL
);
CREATE INDEX flashcardsByCapture ON flashcards (captureId, dueAt);
CREATE INDEX flashcardsByDueTime ON flashcards (dueAt, position);

CREATE TABLE quizQuestions (${ITEM_COLUMNS},
  question TEXT NOT NULL,
  options TEXT NOT NULL,
  correctIndex INTEGER NOT NULL,
  explanation TEXT
);
CREATE INDEX quizQuestionsByCapture ON quizQuestions (captureId);

CREATE TABLE quizSessions (
  id TEXT PRIMARY KEY NOT NULL,
  captureId TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  startedAt TEXT NOT NULL,
  score INTEGER NOT NULL,
  total INTEGER NOT NULL
);
CREATE INDEX quizSessionsByCapture ON quizSessions (captureId, startedAt);

-- Derived: the time from which a study set is listed under "Quizzes ready".
CREATE TABLE studySets (
  captureId TEXT PRIMARY KEY NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  readyAt TEXT
);
CREATE INDEX studySetsByReadyTime ON studySets (readyAt, captureId);

CREATE TABLE keyFacts (${ITEM_COLUMNS},
  label TEXT NOT NULL,
  value TEXT NOT NULL,
  lowConfidence INTEGER NOT NULL
);
CREATE INDEX keyFactsByCapture ON keyFacts (captureId);

CREATE TABLE attentionItems (${ITEM_COLUMNS},
  text TEXT NOT NULL,
  severity TEXT NOT NULL
);
CREATE INDEX attentionItemsByCapture ON attentionItems (captureId);

CREATE TABLE keyDates (${ITEM_COLUMNS},
  label TEXT NOT NULL,
  date TEXT NOT NULL,
  computedFrom TEXT,
  lowConfidence INTEGER NOT NULL,
  ${REMINDER_COLUMNS}
);
CREATE INDEX keyDatesByCapture ON keyDates (captureId);
CREATE INDEX keyDatesByDate ON keyDates (date, position);
CREATE INDEX keyDatesByReminder ON keyDates (reminderAt) WHERE reminderAt IS NOT NULL;

-- Items that the user removed, so that a regeneration does not add them again.
CREATE TABLE removedItems (
  captureId TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  listName TEXT NOT NULL,
  originalIdentity TEXT NOT NULL
);
CREATE INDEX removedItemsByCapture ON removedItems (captureId);

-- No foreign key: a job outlives its capture until the relay confirms the cancellation.
CREATE TABLE jobs (
  idempotencyKey TEXT PRIMARY KEY NOT NULL,
  captureId TEXT,
  kind TEXT NOT NULL,
  state TEXT NOT NULL,
  isSubmitted INTEGER NOT NULL DEFAULT 0,
  sourceLanguage TEXT,
  closedAt TEXT
);
CREATE UNIQUE INDEX activeJobs ON jobs (captureId) WHERE state = 'active';

CREATE TABLE fileDeletions (path TEXT PRIMARY KEY NOT NULL);

-- Derived: the search indexes, keyed by sortKey, and the passages that snippets are taken from.
CREATE VIRTUAL TABLE tripIndex USING ${SEARCH_INDEX};
CREATE VIRTUAL TABLE captureIndex USING ${SEARCH_INDEX};

CREATE TABLE searchPassages (
  captureId TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
  section TEXT NOT NULL,
  position INTEGER NOT NULL,
  foldedText TEXT NOT NULL,
  text TEXT NOT NULL
);
CREATE INDEX searchPassagesByCapture ON searchPassages (captureId, section, position);

CREATE TRIGGER unindexTrip AFTER DELETE ON trips BEGIN
  DELETE FROM tripIndex WHERE rowid = old.sortKey;
END;
CREATE TRIGGER unindexCapture AFTER DELETE ON captures BEGIN
  DELETE FROM captureIndex WHERE rowid = old.sortKey;
END;
`;
