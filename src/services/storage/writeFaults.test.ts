import { applyAction } from '@/domain/scoring';

import { ACTION_TIME } from '../../../test/matchStates';
import { dumpTables } from '../../../test/sqlJsConnection';
import { readVersion1File } from '../../../test/testBackup';
import { createPlayerChoices, createSetup, createTestStorage } from '../../../test/testStorage';

/** The version 1 fixture, with the records that the writes below refer to. */
async function openDatabase() {
  const { connection, repositories } = await createTestStorage(readVersion1File());
  const pastMatches = await repositories.history.listMatches({}, null);
  const [league] = await repositories.leagues.listLeagues();
  return {
    ...repositories,
    connection,
    league,
    playerId: league.playerIds[0],
    live: await repositories.matches.findMatchInProgress(),
    finished: pastMatches.at(-1),
    recorded: pastMatches.find(({ source }) => source === 'recorded'),
  };
}

const saveCommand = (command) => (db) =>
  db.matches.saveTransition(applyAction(db.live, command, ACTION_TIME));

function createResult({ recorded }) {
  const { leagueId, teamAPlayers, teamBPlayers, pointsPerGame, vacasToWin, startedAt } = recorded;
  const lineup = { teamAPlayers: teamBPlayers, teamBPlayers: teamAPlayers };
  const score = { vacasA: vacasToWin, vacasB: 0 };
  return { ...lineup, ...score, leagueId, fixtureId: null, pointsPerGame, vacasToWin, startedAt };
}

const members = createPlayerChoices('Ane', 'Paco', 'Zoe');

const WRITES = {
  'adding stones': saveCommand({ type: 'addStones', team: 'A', stones: 5 }),
  'holding a bet': saveCommand({ type: 'addEnvido', lance: 'pares' }),
  'an órdago': saveCommand({ type: 'winOrdago', team: 'B' }),
  'an undo': saveCommand({ type: 'undo' }),
  'starting a match': (db) =>
    db.matches.startMatch(createSetup({ teamAPlayers: members.slice(1) })),
  'saving the time': (db) => db.matches.saveActiveTime(db.live.match.id, 1),
  'saving the location': (db) =>
    db.matches.saveLocation(db.live.match.id, { lat: 1, lon: 2, accuracyM: null }),
  'saving notes': (db) => db.matches.saveNotes(db.finished.id, 'Edited'),
  'renaming teams': (db) =>
    db.matches.renameTeams(db.finished.id, { teamAName: 'X', teamBName: 'Y' }),
  'swapping seats': (db) => db.matches.swapSeats(db.finished, 'B'),
  'abandoning a match': (db) => db.matches.abandonMatchInProgress(),
  'deleting a match': (db) => db.matches.deleteMatch(db.finished.id),
  'adding a player': (db) => db.players.addPlayer('Zoe'),
  'renaming a player': (db) => db.players.renamePlayer(db.playerId, 'Zoe'),
  'removing a player': (db) => db.players.removePlayer(db.playerId),
  'restoring a player': (db) =>
    db.players.restorePlayer(
      db.connection.selectRows('SELECT id FROM players WHERE archived')[0].id,
    ),
  'creating a league': (db) => db.leagues.createLeague({ name: 'Fiestas', members }),
  'editing a league': (db) => db.leagues.updateLeague(db.league.id, { name: 'Fiestas', members }),
  'deleting a league': (db) => db.leagues.deleteLeague(db.league.id),
  'generating fixtures': ({ fixtures, league: { id, playerIds } }) =>
    fixtures.generateFixtures(id, [playerIds.slice(0, 2), playerIds.slice(2, 4)], 2),
  'clearing fixtures': (db) => db.fixtures.clearFixtures(db.league.id),
  'recording a result': (db) => db.results.recordResult(createResult(db)),
  'correcting a result': (db) => db.results.correctResult(db.recorded.id, createResult(db)),
  'changing a setting': (db) => db.settings.updateSettings({ haptics: false, theme: 'dark' }),
};

async function countStatements(write) {
  const db = await openDatabase();
  const beforeStatement = jest.fn();
  db.connection.beforeStatement = beforeStatement;
  await write(db);
  return beforeStatement.mock.calls.length;
}

test.each(Object.entries(WRITES))(
  '%s saves nothing if any one statement fails, and works when repeated',
  async (_name, write) => {
    const statementCount = await countStatements(write);
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      const db = await openDatabase();
      const tablesBefore = dumpTables(db.connection);
      let statementIndex = 0;
      db.connection.beforeStatement = () => {
        if (statementIndex++ === failingIndex) throw new Error('injected failure');
      };

      await expect(write(db)).rejects.toThrow('injected failure');
      expect(dumpTables(db.connection)).toEqual(tablesBefore);
      await write(db);
      expect(dumpTables(db.connection)).not.toEqual(tablesBefore);
    }
  },
);
