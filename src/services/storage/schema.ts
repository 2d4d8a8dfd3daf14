// The migrations, oldest first. Never edit one that has been released: append another.

const CREATE_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  json TEXT NOT NULL CHECK (json_valid(json))
) STRICT;

CREATE TABLE players (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  nameKey TEXT NOT NULL UNIQUE,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE leagues (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  nameKey TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE leagueMembers (
  leagueId TEXT NOT NULL REFERENCES leagues ON DELETE CASCADE,
  playerId TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  PRIMARY KEY (leagueId, playerId)
) STRICT, WITHOUT ROWID;
CREATE INDEX leagueMembersByPlayer ON leagueMembers (playerId);

-- A fixture without team B is a bye.
CREATE TABLE fixtures (
  id TEXT PRIMARY KEY,
  leagueId TEXT NOT NULL REFERENCES leagues ON DELETE CASCADE,
  round INTEGER NOT NULL CHECK (round >= 1),
  position INTEGER NOT NULL CHECK (position >= 0),
  playerA1Id TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  playerA2Id TEXT NOT NULL REFERENCES players ON DELETE CASCADE,
  playerB1Id TEXT REFERENCES players ON DELETE CASCADE,
  playerB2Id TEXT REFERENCES players ON DELETE CASCADE,
  UNIQUE (leagueId, round, position),
  CHECK ((playerB1Id IS NULL) = (playerB2Id IS NULL))
) STRICT;

CREATE TABLE matches (
  id TEXT PRIMARY KEY,
  leagueId TEXT REFERENCES leagues ON DELETE SET NULL,
  fixtureId TEXT UNIQUE REFERENCES fixtures ON DELETE SET NULL,
  rematchOf TEXT REFERENCES matches ON DELETE SET NULL,
  source TEXT NOT NULL CHECK (source IN ('live', 'recorded')),
  teamAName TEXT NOT NULL CHECK (length(teamAName) BETWEEN 1 AND 20),
  teamBName TEXT NOT NULL CHECK (length(teamBName) BETWEEN 1 AND 20),
  pointsPerGame INTEGER NOT NULL CHECK (pointsPerGame BETWEEN 20 AND 60 AND pointsPerGame % 5 = 0),
  vacasToWin INTEGER NOT NULL CHECK (vacasToWin BETWEEN 1 AND 9),
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'finished', 'abandoned')),
  vacasA INTEGER NOT NULL CHECK (vacasA BETWEEN 0 AND vacasToWin),
  vacasB INTEGER NOT NULL CHECK (vacasB BETWEEN 0 AND vacasToWin),
  currentGame INTEGER NOT NULL CHECK (currentGame = vacasA + vacasB + 1),
  stonesA INTEGER NOT NULL CHECK (stonesA >= 0 AND stonesA < pointsPerGame),
  stonesB INTEGER NOT NULL CHECK (stonesB >= 0 AND stonesB < pointsPerGame),
  winner TEXT CHECK (
    winner IS (CASE vacasToWin WHEN vacasA THEN 'A' WHEN vacasB THEN 'B' END)
  ),
  startedAt TEXT NOT NULL,
  endedAt TEXT,
  activeMs INTEGER NOT NULL CHECK (activeMs >= 0),
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lon REAL CHECK (lon BETWEEN -180 AND 180),
  accuracyM REAL,
  notes TEXT NOT NULL CHECK (length(notes) <= 2000),
  CHECK (min(vacasA, vacasB) < vacasToWin),
  CHECK ((status = 'finished') = (winner IS NOT NULL)),
  CHECK ((status = 'in_progress') = (endedAt IS NULL)),
  CHECK (source = 'live' OR status = 'finished'),
  CHECK (status <> 'abandoned' OR fixtureId IS NULL),
  CHECK ((lat IS NULL) = (lon IS NULL))
) STRICT;
CREATE UNIQUE INDEX oneMatchInProgress ON matches (status) WHERE status = 'in_progress';
CREATE INDEX matchesByStart ON matches (startedAt, id);
CREATE INDEX matchesByLeague ON matches (leagueId, startedAt, id);
CREATE INDEX matchesByRematch ON matches (rematchOf) WHERE rematchOf IS NOT NULL;

CREATE TABLE matchPlayers (
  matchId TEXT NOT NULL REFERENCES matches ON DELETE CASCADE,
  team TEXT NOT NULL CHECK (team IN ('A', 'B')),
  slot INTEGER NOT NULL CHECK (slot IN (0, 1)),
  playerId TEXT NOT NULL REFERENCES players,
  PRIMARY KEY (matchId, team, slot),
  UNIQUE (playerId, matchId)
) STRICT, WITHOUT ROWID;

CREATE TABLE actions (
  matchId TEXT NOT NULL REFERENCES matches ON DELETE CASCADE,
  seq INTEGER NOT NULL CHECK (seq >= 1),
  at TEXT NOT NULL,
  activeMs INTEGER NOT NULL CHECK (activeMs >= 0),
  game INTEGER NOT NULL CHECK (game >= 1),
  kind TEXT NOT NULL CHECK (kind IN ('points', 'lance', 'ordago', 'bet', 'skip', 'mano', 'undo')),
  team TEXT CHECK (team IN ('A', 'B')),
  lance TEXT CHECK (lance IN ('grande', 'chica', 'pares', 'juego')),
  reason TEXT CHECK (reason IN ('award', 'bet_refused', 'raise_refused', 'count', 'punto')),
  delta INTEGER NOT NULL CHECK (delta >= -1),
  stake INTEGER CHECK (stake >= 0),
  manoSeat INTEGER CHECK (manoSeat BETWEEN 0 AND 3),
  scoreAAfter INTEGER NOT NULL CHECK (scoreAAfter >= 0),
  scoreBAfter INTEGER NOT NULL CHECK (scoreBAfter >= 0),
  vacasAAfter INTEGER NOT NULL CHECK (vacasAAfter >= 0),
  vacasBAfter INTEGER NOT NULL CHECK (vacasBAfter >= 0),
  undone INTEGER NOT NULL CHECK (undone IN (0, 1)),
  PRIMARY KEY (matchId, seq),
  CHECK ((team IS NOT NULL) = (kind IN ('points', 'lance', 'ordago'))),
  CHECK ((lance IS NOT NULL) = (kind IN ('lance', 'bet', 'skip'))),
  CHECK ((reason IS NOT NULL) = (kind = 'lance')),
  CHECK ((stake IS NOT NULL) = (kind = 'bet'))
) STRICT, WITHOUT ROWID;
`;

export const MIGRATIONS: readonly string[] = [CREATE_SCHEMA];

/** Stored in `PRAGMA user_version`. */
export const SCHEMA_VERSION = MIGRATIONS.length;

/** Stored in `PRAGMA application_id`, to tell a Duples file from other SQLite files: "DUPL". */
export const APPLICATION_ID = 0x4455504c;
