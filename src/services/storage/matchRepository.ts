// The life of one match: its start, actions, edits, abandonment and deletion.
import {
  getEndTime,
  INITIAL_SCORE,
  type Coordinates,
  type Match,
  type MatchPlayer,
  type Team,
  type TeamNames,
} from '@/domain/match';
import type { MatchSetup, PlayerChoice } from '@/domain/matchSetup';
import { createMatchState, type MatchState, type Transition } from '@/domain/scoring';
import { cleanText, removeInvisibleCharacters } from '@/domain/text';

import { insertAction, selectActions } from './actionRows';
import { updateRow, type SqlConnection, type SqlValue } from './database';
import { insertMatch, insertMatchPlayers, selectMatches } from './matchRows';
import { findOrInsertPlayer } from './playerRepository';
import type { StorageContext } from './storageContext';

export interface MatchRepository {
  findMatchState(matchId: string): Promise<MatchState | null>;
  findMatchInProgress(): Promise<MatchState | null>;
  /** The latest match that was scored on this phone and is over. */
  findLastMatch(): Promise<Match | null>;
  /** Starts a match. The one in progress, if any, is abandoned in the same transaction. */
  startMatch(setup: MatchSetup): Promise<MatchState>;
  saveTransition(transition: Transition): Promise<void>;
  saveActiveTime(matchId: string, activeMs: number): Promise<void>;
  saveLocation(matchId: string, location: Coordinates): Promise<void>;
  saveNotes(matchId: string, notes: string): Promise<void>;
  renameTeams(matchId: string, teamNames: TeamNames): Promise<void>;
  /** Exchanges the seats of a team's two players, which sets the order in which the mano moves. */
  swapSeats(match: Match, team: Team): Promise<void>;
  abandonMatchInProgress(): Promise<void>;
  deleteMatch(matchId: string): Promise<void>;
}

const IN_PROGRESS = "WHERE status = 'in_progress'";

async function selectMatchState(
  connection: SqlConnection,
  clauses: string,
  params: SqlValue[],
): Promise<MatchState | null> {
  const [match] = await selectMatches(connection, clauses, params);
  return match ? createMatchState(match, await selectActions(connection, match.id)) : null;
}

function cleanTeamNames({ teamAName, teamBName }: TeamNames): Record<keyof TeamNames, string> {
  return { teamAName: cleanText(teamAName), teamBName: cleanText(teamBName) };
}

export function createMatchRepository(context: StorageContext): MatchRepository {
  const { database, generateId, getTimestamp } = context;

  const updateMatch = (matchId: string, row: Record<string, SqlValue>): Promise<void> =>
    database.write((connection) => updateRow(connection, 'matches', matchId, row));

  async function abandonMatchInProgress(connection: SqlConnection): Promise<void> {
    const [match] = await selectMatches(connection, IN_PROGRESS, []);
    if (!match) return;
    await updateRow(connection, 'matches', match.id, {
      status: 'abandoned',
      endedAt: getEndTime(match, getTimestamp()),
      fixtureId: null,
    });
  }

  async function resolvePlayers(
    connection: SqlConnection,
    choices: PlayerChoice[],
  ): Promise<MatchPlayer[]> {
    const players: MatchPlayer[] = [];
    for (const { id, name } of choices) {
      players.push({ id: id ?? (await findOrInsertPlayer(connection, context, name)), name });
    }
    return players;
  }

  return {
    findMatchState: (matchId) =>
      database.read((connection) => selectMatchState(connection, 'WHERE id = ?', [matchId])),

    findMatchInProgress: () =>
      database.read((connection) => selectMatchState(connection, IN_PROGRESS, [])),

    findLastMatch: () =>
      database.read(async (connection) => {
        const [match] = await selectMatches(
          connection,
          `WHERE status <> 'in_progress' AND source = 'live'
           ORDER BY startedAt DESC, id DESC LIMIT 1`,
          [],
        );
        return match ?? null;
      }),

    startMatch: (setup) =>
      database.write(async (connection) => {
        await abandonMatchInProgress(connection);
        await insertMatch(connection, {
          ...setup,
          ...cleanTeamNames(setup),
          ...INITIAL_SCORE,
          id: generateId(),
          teamAPlayers: await resolvePlayers(connection, setup.teamAPlayers),
          teamBPlayers: await resolvePlayers(connection, setup.teamBPlayers),
          source: 'live',
          status: 'in_progress',
          winner: null,
          startedAt: getTimestamp(),
          endedAt: null,
          activeMs: 0,
          location: null,
          notes: '',
        });
        const state = await selectMatchState(connection, IN_PROGRESS, []);
        if (!state) throw new Error('matches has no row with status in_progress after the insert');
        return state;
      }),

    saveTransition: ({ state: { match }, action, undoneSeq }) =>
      database.write(async (connection) => {
        await insertAction(connection, action);
        if (undoneSeq !== null) {
          await connection.runAsync('UPDATE actions SET undone = 1 WHERE matchId = ? AND seq = ?', [
            match.id,
            undoneSeq,
          ]);
        }
        await updateRow(connection, 'matches', match.id, {
          stonesA: match.stonesA,
          stonesB: match.stonesB,
          vacasA: match.vacasA,
          vacasB: match.vacasB,
          currentGame: match.currentGame,
          status: match.status,
          winner: match.winner,
          endedAt: match.endedAt,
          activeMs: match.activeMs,
        });
      }),

    saveActiveTime: (matchId, activeMs) => updateMatch(matchId, { activeMs }),
    saveLocation: (matchId, location) => updateMatch(matchId, { ...location }),
    saveNotes: (matchId, notes) =>
      updateMatch(matchId, { notes: removeInvisibleCharacters(notes) }),
    renameTeams: (matchId, teamNames) => updateMatch(matchId, cleanTeamNames(teamNames)),
    abandonMatchInProgress: () => database.write(abandonMatchInProgress),

    swapSeats: (match, team) =>
      database.write(async (connection) => {
        const swappedPlayers = [...match[`team${team}Players`]].reverse();
        await connection.runAsync('DELETE FROM matchPlayers WHERE matchId = ?', [match.id]);
        await insertMatchPlayers(connection, { ...match, [`team${team}Players`]: swappedPlayers });
      }),

    deleteMatch: (matchId) =>
      database.write(async (connection) => {
        await connection.runAsync('DELETE FROM matches WHERE id = ?', [matchId]);
      }),
  };
}
