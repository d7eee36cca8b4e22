const BLOCK_COLUMNS = `
  taskId TEXT NOT NULL REFERENCES Task (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('task', 'break')),
  startMin INTEGER NOT NULL CHECK (startMin BETWEEN 0 AND 1425 AND startMin % 15 = 0),
  endMin INTEGER NOT NULL CHECK (endMin > startMin AND endMin <= 1440 AND endMin % 15 = 0),
  blockApps INTEGER NOT NULL CHECK (blockApps = 0 OR (blockApps = 1 AND kind = 'task'))`;

export const INITIAL_SCHEMA = `
CREATE TABLE Task (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  nameKey TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL CHECK (color GLOB '#??????'),
  isGoal INTEGER NOT NULL CHECK (isGoal = (goalPinnedAt IS NOT NULL)),
  goalPinnedAt TEXT,
  createdAt TEXT NOT NULL,
  lastUsedAt TEXT NOT NULL,
  lastUsedKind TEXT NOT NULL CHECK (lastUsedKind IN ('task', 'break'))
) STRICT;

CREATE TABLE BlockTemplate (
  id TEXT PRIMARY KEY,
  seriesId TEXT NOT NULL,
  ${BLOCK_COLUMNS},
  recurrence TEXT NOT NULL CHECK (recurrence IN ('none', 'daily', 'weekdays', 'custom')),
  weekdays TEXT NOT NULL CHECK (json_type(weekdays) = 'array'),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT CHECK (endDate >= startDate)
) STRICT;
CREATE INDEX BlockTemplate_seriesId ON BlockTemplate (seriesId, startDate);
CREATE INDEX BlockTemplate_taskId ON BlockTemplate (taskId, kind);
CREATE INDEX BlockTemplate_recurring ON BlockTemplate (ifnull(endDate, '9999-12-31'))
  WHERE recurrence != 'none';

CREATE TABLE BlockOccurrence (
  id TEXT PRIMARY KEY,
  templateId TEXT NOT NULL REFERENCES BlockTemplate (id),
  date TEXT NOT NULL CHECK (date IS date(date)),
  ${BLOCK_COLUMNS},
  overridden INTEGER NOT NULL CHECK (overridden IN (0, 1)),
  cancelled INTEGER NOT NULL CHECK (cancelled IN (0, 1)),
  cancelledByDayOff INTEGER NOT NULL CHECK (cancelledByDayOff IN (0, cancelled)),
  status TEXT NOT NULL CHECK (status IN ('planned', 'open', 'done', 'missed')),
  UNIQUE (templateId, date)
) STRICT;
CREATE INDEX BlockOccurrence_date ON BlockOccurrence (date, startMin);
CREATE INDEX BlockOccurrence_taskId ON BlockOccurrence (taskId, kind, date);
CREATE INDEX BlockOccurrence_status ON BlockOccurrence (status, date)
  WHERE kind = 'task' AND cancelled = 0;

CREATE TABLE DayOff (
  date TEXT PRIMARY KEY CHECK (date IS date(date))
) STRICT, WITHOUT ROWID;

CREATE TABLE CheckIn (
  id TEXT PRIMARY KEY,
  occurrenceId TEXT NOT NULL UNIQUE REFERENCES BlockOccurrence (id),
  taskId TEXT NOT NULL REFERENCES Task (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  startMin INTEGER NOT NULL CHECK (startMin BETWEEN 0 AND 1425),
  minutes INTEGER NOT NULL CHECK (minutes >= 15 AND startMin + minutes <= 1440),
  photoPath TEXT,
  reflection TEXT NOT NULL CHECK (length(reflection) BETWEEN 1 AND 280),
  reflectionKey TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX CheckIn_date ON CheckIn (date, startMin, id, minutes);
CREATE INDEX CheckIn_taskId ON CheckIn (taskId, date, startMin, id, minutes);

CREATE TABLE StreakDay (
  taskId TEXT NOT NULL REFERENCES Task (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('done', 'missed', 'mended')),
  PRIMARY KEY (taskId, date)
) STRICT, WITHOUT ROWID;
CREATE INDEX StreakDay_state ON StreakDay (taskId, state, date);

CREATE TABLE DailyChallenge (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  type TEXT NOT NULL CHECK (type IN ('fill_day', 'early_task', 'keep_streak', 'check_in_count')),
  target INTEGER NOT NULL CHECK (target >= 1),
  cutoffMin INTEGER CHECK ((cutoffMin IS NOT NULL) = (type = 'early_task')),
  progress INTEGER NOT NULL CHECK (progress BETWEEN 0 AND target),
  complete INTEGER NOT NULL CHECK (complete = (progress = target)),
  UNIQUE (date, type)
) STRICT;

CREATE TABLE OwnedItem (
  itemId TEXT PRIMARY KEY,
  count INTEGER NOT NULL CHECK (count >= 1),
  firstObtainedAt TEXT NOT NULL
) STRICT;

CREATE TABLE RewardPick (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  boxIndex INTEGER NOT NULL CHECK (boxIndex BETWEEN 0 AND 2),
  itemId TEXT NOT NULL REFERENCES OwnedItem (itemId),
  pickedAt TEXT NOT NULL
) STRICT;

CREATE TABLE Metadata (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE PendingFileDeletion (
  path TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;
`;
