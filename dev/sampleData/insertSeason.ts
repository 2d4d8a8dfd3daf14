// Fills a database with players, leagues and matches played through the real rules.
import type { Action } from '@/domain/action';
import { INITIAL_SCORE, type Match, type MatchPlayer } from '@/domain/match';
import type { MatchState } from '@/domain/scoring';
import { getNameKey } from '@/domain/text';
import { insertRow, runTransaction, type SqlConnection } from '@/services/storage/database';
import { insertMatch } from '@/services/storage/matchRows';

import { createRandom, type Random } from './random';
import type { SeasonOptions } from './sampleSeasons';
import { simulateMatch } from './simulateMatch';

const HOUR_MS = 3_600_000;
const MATCH_INTERVAL_MS = 25 * HOUR_MS;
const ABANDONED_MATCH_INTERVAL = 9;

interface PlayerPool {
  leagueId: string | null;
  players: MatchPlayer[];
}

function createSampleId(kind: string, index: number, seed: number): string {
  return `${kind}-${seed}-${index}`.padEnd(36, '_');
}

/** One statement for a whole log: a statement per action would take minutes in a browser. */
async function insertActions(connection: SqlConnection, actions: Action[]): Promise<void> {
  const columns = Object.keys(actions[0] ?? {}).filter((key) => key !== 'id') as (keyof Action)[];
  const values = columns.map((_column, index) => `value ->> ${index}`);
  await connection.runAsync(
    `INSERT INTO actions (${columns.join()}) SELECT ${values.join()} FROM json_each(?)`,
    [JSON.stringify(actions.map((action) => columns.map((column) => action[column])))],
  );
}

function playSampleMatch(
  { seed, teamNames, pointsPerGame }: SeasonOptions,
  { leagueId, players }: PlayerPool,
  random: Random,
  matchIndex: number,
  startedAt: string,
): MatchState {
  const [teamAName = '', teamBName = ''] = random.pickItems(teamNames, 2);
  const lineup = random.pickItems(players, 4);
  const match: Match = {
    ...INITIAL_SCORE,
    id: createSampleId('match', matchIndex, seed),
    leagueId,
    leagueName: null,
    fixtureId: null,
    rematchOf: null,
    teamAName,
    teamBName,
    teamAPlayers: lineup.slice(0, 2),
    teamBPlayers: lineup.slice(2),
    pointsPerGame,
    vacasToWin: 3,
    source: 'live',
    status: 'in_progress',
    winner: null,
    startedAt,
    endedAt: null,
    activeMs: 0,
    location: matchIndex % 2 === 0 ? { lat: 42.8125, lon: -1.6458, accuracyM: 15 } : null,
    notes: matchIndex % 4 === 0 ? 'Órdago a la grande con dos reyes. Y coló.' : '',
  };
  if (matchIndex % ABANDONED_MATCH_INTERVAL !== 2) return simulateMatch(match, random);
  const state = simulateMatch(match, random, 50);
  if (state.match.winner) return state;
  return { ...state, match: { ...state.match, status: 'abandoned', endedAt: startedAt } };
}

/** The newest match starts about a day before `now`. Seasons in one database differ in seed and names. */
export function insertSeason(
  connection: SqlConnection,
  options: SeasonOptions,
  now: Date,
): Promise<void> {
  const { seed, playerNames, leagueNames, membersPerLeague, matchCount } = options;
  const random = createRandom(seed);
  const getStartTime = (matchIndex: number): string =>
    new Date(now.getTime() - (matchIndex + 1) * MATCH_INTERVAL_MS).toISOString();
  const createdAt = getStartTime(matchCount);

  return runTransaction(connection, async () => {
    const players = playerNames.map((name, i) => ({ id: createSampleId('player', i, seed), name }));
    for (const player of players) {
      const nameKey = getNameKey(player.name);
      await insertRow(connection, 'players', { ...player, nameKey, archived: 0, createdAt });
    }

    const pools: PlayerPool[] = [];
    for (const [index, name] of leagueNames.entries()) {
      const id = createSampleId('league', index, seed);
      await insertRow(connection, 'leagues', { id, name, nameKey: getNameKey(name), createdAt });
      const members = random.pickItems(players, membersPerLeague);
      for (const member of members) {
        await insertRow(connection, 'leagueMembers', { leagueId: id, playerId: member.id });
      }
      pools.push({ leagueId: id, players: members });
    }
    const friendlyPool: PlayerPool = { leagueId: null, players };

    for (let index = 0; index < matchCount; index += 1) {
      const pool = pools[index % (pools.length + 1)] ?? friendlyPool;
      const state = playSampleMatch(options, pool, random, index, getStartTime(index));
      const { leagueName: _leagueName, ...match } = state.match;
      await insertMatch(connection, match);
      await insertActions(connection, state.actions);
    }
  });
}
